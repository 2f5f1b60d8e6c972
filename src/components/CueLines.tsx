import {StyleSheet, Text} from 'react-native';
import type {TextProps} from 'react-native';
import {MAX_DISPLAYED_CUE_LENGTH} from '../domain/srt/excerpt';
import {joinSpans, parseMarkup} from '../domain/srt/markup';
import {getDirectionMarks} from '../domain/srt/textDirection';
import {truncateText} from '../utils/truncateText';

/**
 * Renders each line of `cueText` as its own paragraph, with its own direction. Uses the system
 * font, which covers every script in bold and italic.
 */
export function CueLines({cueText, ...textProps}: TextProps & {cueText: string}) {
  const lines = parseMarkup(truncateText(cueText, MAX_DISPLAYED_CUE_LENGTH));
  const directionMarks = getDirectionMarks(lines.map(joinSpans));
  return lines.map((spans, lineIndex) => (
    <Text key={lineIndex} {...textProps}>
      {directionMarks[lineIndex]}
      {spans.map(({text, isItalic, isBold, isUnderlined}, spanIndex) => (
        <Text
          key={spanIndex}
          style={[
            isItalic && styles.italic,
            isBold && styles.bold,
            isUnderlined && styles.underlined,
          ]}>
          {text}
        </Text>
      ))}
    </Text>
  ));
}

const styles = StyleSheet.create({
  italic: {fontStyle: 'italic'},
  bold: {fontWeight: '900'},
  underlined: {textDecorationLine: 'underline'},
});
