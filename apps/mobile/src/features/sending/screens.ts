export const sendingScreens = {};
