import type { ReactNode, Ref } from 'react';
import { type FlexAlignType, PixelRatio, View, type ViewProps } from 'react-native';
import { space } from './tokens';

interface LayoutProps extends Omit<ViewProps, 'style'> {
  gap?: keyof typeof space;
  align?: FlexAlignType;
  ref?: Ref<View>;
}

interface StackProps extends LayoutProps {
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  /** In an `Inline` that wraps, it moves to the next line rather than get narrower than this. */
  minWidth?: number;
}

export function Stack({ gap = 'md', align, grow, minWidth = 0, ...view }: StackProps): ReactNode {
  const growth = grow && {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: minWidth * PixelRatio.getFontScale(),
  };
  return <View {...view} style={[{ gap: space[gap], alignItems: align }, growth]} />;
}

interface InlineProps extends LayoutProps {
  wrap?: boolean;
  /** Pushes its children to the two ends. */
  spread?: boolean;
}

export function Inline({
  gap = 'sm',
  align = 'center',
  wrap,
  spread,
  ...view
}: InlineProps): ReactNode {
  return (
    <View
      {...view}
      style={{
        flexDirection: 'row',
        flexWrap: wrap ? 'wrap' : 'nowrap',
        justifyContent: spread ? 'space-between' : 'flex-start',
        alignItems: align,
        gap: space[gap],
      }}
    />
  );
}
