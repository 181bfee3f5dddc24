import { findEntryError, normalizeEntryText } from '@vadrouille/domain/checklists/entry-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { type Confirmation, SheetConfirmation } from './SheetConfirmation';
import { Text } from './Text';
import { TextField } from './TextField';
import { useAnnouncement } from './useAnnouncement';

interface DeleteAction {
  label: string;
  /** Called without a confirmation, so the deletion must be undoable. */
  onDelete: () => void;
}

export type SheetPage = Pick<SheetProps, 'title' | 'children' | 'footer'>;

interface TextEntrySheetProps {
  title: string;
  fieldLabel: string;
  submitLabel: string;
  maxLength: number;
  initialText?: string;
  /** Shown and announced under the field. */
  statusMessage?: string;
  deleteAction?: DeleteAction;
  /** Replaces the form without closing the sheet. */
  page?: SheetPage;
  /** Receives valid, normalized text. The sheet stays open until the caller unmounts it. */
  onSubmit: (text: string) => void;
  onClose: () => void;
}

export function TextEntrySheet({
  title,
  fieldLabel,
  submitLabel,
  maxLength,
  initialText = '',
  statusMessage,
  deleteAction,
  page,
  onSubmit,
  onClose,
}: TextEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(initialText);
  const [hasInvalidSubmit, setHasInvalidSubmit] = useState(false);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const text = normalizeEntryText(draft);
  const error = findEntryError(text, maxLength);
  const isErrorShown = error === 'tooLong' || hasInvalidSubmit;
  useAnnouncement(statusMessage);

  function submitText(): void {
    setHasInvalidSubmit(error !== undefined);
    if (error) return;
    setDraft(initialText);
    onSubmit(text);
  }

  function requestClose(): void {
    if (confirmation) return setConfirmation(null);
    if (text === '' || text === normalizeEntryText(initialText)) return onClose();
    setConfirmation({ ...t('discard', { returnObjects: true }), onConfirm: onClose });
  }

  if (page) return <Sheet visible {...page} onClose={onClose} />;
  return (
    <Sheet visible title={confirmation?.title ?? title} onClose={requestClose}>
      {confirmation ? (
        <SheetConfirmation confirmation={confirmation} onCancel={() => setConfirmation(null)} />
      ) : (
        <View style={styles.form}>
          {/* No `maxLength`: it would silently truncate pasted text. */}
          <TextField
            label={fieldLabel}
            value={draft}
            error={error && isErrorShown ? t(`entry.${error}`, { limit: maxLength }) : undefined}
            autoFocus={initialText === ''}
            enterKeyHint="done"
            submitBehavior="submit"
            // react-native-web does not read `submitBehavior`.
            blurOnSubmit={false}
            onChangeText={setDraft}
            onSubmitEditing={submitText}
          />
          <View style={styles.hints}>
            <Text
              variant="caption"
              color="success"
              aria-live="polite"
              numberOfLines={1}
              style={styles.status}
            >
              {statusMessage}
            </Text>
            <Text variant="caption" color={error === 'tooLong' ? 'danger' : 'textSecondary'}>
              {`${text.length} / ${maxLength}`}
            </Text>
          </View>
          <Button label={submitLabel} onPress={submitText} />
          {deleteAction && (
            <Button
              label={deleteAction.label}
              icon="delete-outline"
              variant="text"
              color="danger"
              onPress={deleteAction.onDelete}
            />
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  hints: { flexDirection: 'row', gap: spacing.md },
  status: { flex: 1 },
});
