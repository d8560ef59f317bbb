import type { ComponentProps, ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { Text } from '@/components/ui/text';
import type { ToneName } from '@/constants/colors';
import { useColors } from '@/context/theme-context';

/** The width of every character of the code face, as a share of its size. */
export const CODE_ADVANCE = 0.6;

interface Props extends ComponentProps<typeof Text> {
  text: string;
  marks: readonly number[];
  tone: ToneName;
}

/** A code with some of its characters highlighted and underlined. */
export function MarkedCode({ text, marks, tone, ...props }: Props): ReactNode {
  const { vivid } = useColors()[tone];
  const mark = { backgroundColor: `${vivid}4D`, textDecorationLine: 'underline' } as const;
  return (
    <Text variant="code" {...props}>
      {marks.length === 0
        ? text
        : text.split('').map((character, index) =>
            marks.includes(index) ? (
              <Span key={index} testID="mark" style={mark}>
                {character}
              </Span>
            ) : (
              character
            ),
          )}
    </Text>
  );
}
