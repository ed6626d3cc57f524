import React, {useState, type ComponentProps} from 'react';

import {getErrorMessage} from '../../api/errors';
import {api} from '../../api/tags';
import {
  BottomSheet,
  Button,
  IconRow,
  MoneyField,
  Notice,
  Text,
  TextField,
  type TextFieldProps,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {ParsedSetting} from './settingRules';

type Editor = {
  description: string;
  initialText: string;
  fieldProps: Omit<TextFieldProps, 'value' | 'onChangeText'>;
  isMoney?: boolean;
  parse: (text: string) => ParsedSetting;
  /** A caution about `text` that does not prevent saving it. */
  getWarning?: (text: string) => string | undefined;
};

type TextSettingRowProps = ComponentProps<typeof IconRow> & {editor: Editor};

/** An account setting that is typed into a sheet. */
export function TextSettingRow({editor, ...rowProps}: TextSettingRowProps) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <IconRow {...rowProps} onPress={() => setIsEditing(true)} />
      {isEditing && (
        <TextSettingSheet
          {...editor}
          title={rowProps.title}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function TextSettingSheet({
  title,
  description,
  initialText,
  fieldProps,
  isMoney,
  parse,
  getWarning,
  onDismiss,
}: Editor & {title: string; onDismiss: () => void}) {
  const isOnline = useIsOnline();
  const [updateMe, {isLoading}] = api.useUpdateMeMutation();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const Field = isMoney ? MoneyField : TextField;
  const warning = getWarning?.(text);

  function saveSetting() {
    const result = parse(text);
    if ('error' in result) {
      setError(result.error);
      return;
    }
    setError(undefined);
    updateMe({userUpdate: result.update})
      .unwrap()
      .then(onDismiss, failure => setError(getErrorMessage(failure)));
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      onDismiss={onDismiss}
      footer={
        <Button
          label={isOnline ? 'Save' : 'Go online to save'}
          disabled={!isOnline}
          isLoading={isLoading}
          onPress={saveSetting}
        />
      }>
      <Field
        {...fieldProps}
        autoFocus
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={saveSetting}
      />
      {warning && <Notice tone="warning" message={warning} />}
      <Text variant="caption" color="textSecondary">
        {description}
      </Text>
    </BottomSheet>
  );
}
