import React from 'react';
import {Text, type TextProps} from './Text';
import {useAnnouncement} from './useAnnouncement';

type ErrorTextProps = Pick<TextProps, 'variant' | 'style'> & {message: string};

/** An inline error, which the screen reader speaks when it appears. */
export function ErrorText({message, ...textProps}: ErrorTextProps) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="error" {...textProps}>
      {message}
    </Text>
  );
}
