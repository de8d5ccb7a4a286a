import release from '../mobile/app.json';

const { expo } = release;
const id = `${expo.ios.bundleIdentifier}.dev`;

/** The release's own settings under another identity, so that both can sit on one phone. */
export default {
  ...expo,
  name: `${expo.name} dev`,
  slug: `${expo.slug}-dev`,
  scheme: `${expo.scheme}-dev`,
  ios: { ...expo.ios, bundleIdentifier: id },
  android: { ...expo.android, package: id },
};
