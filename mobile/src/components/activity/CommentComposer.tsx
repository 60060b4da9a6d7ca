import { actions, noteSchema, type Vehicle } from '@prepline/domain';
import { useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';
import { Banner, Chip, Column, IconButton, Row, TextControl } from '@/components/ui';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useMember, useSettings } from '@/hooks/useWorkspaceState';
import { activityStrings } from '@/i18n/activity';
import { describeInputIssue } from '@/i18n/validation';
import {
  completeMention,
  createCommentInput,
  findMentionQuery,
  listMentionableMembers,
  startMention,
  suggestMembers,
} from '@/lib/activity/mentions';
import { useCommentDraftStore } from '@/stores/commentDraftStore';

/** The buttons are in the field and the suggestions above it, because the keyboard covers whatever is below. */
export function CommentComposer({ vehicle }: { vehicle: Vehicle }) {
  const submitAction = useSubmitAction();
  const { uid } = useMember();
  const { members } = useSettings();
  const inputRef = useRef<TextInput>(null);
  const draftKey = `${uid}/${vehicle.id}`;
  const text = useCommentDraftStore((drafts) => drafts[draftKey] ?? '');
  const setText = (draft: string) => useCommentDraftStore.setState({ [draftKey]: draft });

  const colleagues = useMemo(() => listMentionableMembers(members, vehicle, uid), [members, vehicle, uid]);
  const query = findMentionQuery(text);
  const suggestions = query === undefined ? [] : suggestMembers(colleagues, query);
  const issue = noteSchema.safeParse(text).error?.issues[0];
  const error = issue && text.trim() !== '' ? describeInputIssue(issue) : undefined;

  function continueTyping(draft: string): void {
    setText(draft);
    inputRef.current?.focus();
  }

  async function sendComment(): Promise<void> {
    // Cleared first, so that a double tap sends once.
    setText('');
    const input = createCommentInput(text, colleagues);
    if (!(await submitAction(actions.addComment(vehicle.id, input)))) setText(text);
  }

  const buttons = (
    <Row gap="none" style={styles.buttons}>
      <IconButton
        isPlain
        icon="mention"
        tone="secondary"
        label={activityStrings.mention}
        onPress={() => continueTyping(startMention(text))}
      />
      <IconButton
        isPlain
        icon="send"
        tone="action"
        label={activityStrings.send}
        isDisabled={issue !== undefined}
        onPress={sendComment}
      />
    </Row>
  );

  return (
    <Column gap="sm">
      {suggestions.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
          <Row>
            {suggestions.map((member) => (
              <Chip
                key={member.uid}
                kind="button"
                label={member.displayName}
                accessibilityLabel={activityStrings.formatMention(member.displayName)}
                onPress={() => continueTyping(completeMention(text, member))}
              />
            ))}
          </Row>
        </ScrollView>
      )}
      {query === '' && colleagues.length === 0 && <Banner message={activityStrings.noColleagues} />}
      {error !== undefined && <Banner tone="danger" message={error} />}
      <TextControl
        ref={inputRef}
        multiline
        label={activityStrings.comment}
        placeholder={activityStrings.commentPlaceholder}
        value={text}
        error={error}
        trailing={buttons}
        onChangeText={setText}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ buttons: { alignSelf: 'flex-end' } });
