import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput, View } from 'react-native';

import { useAccount } from '../../../context/AccountContext';
import type { InstanceDetail } from '../../api/api.types';
import { validateNoteLength } from '../../lib/noteValidation';
import { useAppTheme } from '../../theme';
import { BottomActionBar, getInputBoxClass, IconButton, NoticeBanner } from '..';
import { StorageFailureBanner } from '../sync/SyncBanners';

interface CommentComposerProps {
  instance: InstanceDetail;
  /** The comment is in the outbox, which sends it now or when the network returns. */
  onQueued: () => void;
}

export function CommentComposer({ instance, onQueued }: CommentComposerProps) {
  const { cache, outbox } = useAccount();
  const { colors } = useAppTheme();
  const draftKey = `comment-drafts/${instance.id}`;
  const readDraft = () => cache.read<string>(draftKey) ?? '';
  const [text, setText] = useState(readDraft);
  const [isFocused, setIsFocused] = useState(false);
  const lengthError = validateNoteLength(text);
  const hasError = lengthError !== undefined;

  // Unsent text is back in the box when the instance is opened again.
  function saveDraft(draftText: string) {
    if (draftText !== readDraft()) cache.write(draftKey, draftText);
  }
  const saveDraftOnLeave = useEffectEvent(() => saveDraft(text));
  useEffect(() => () => saveDraftOnLeave(), []);

  function sendComment() {
    void outbox.submitComment({ instanceId: instance.id, title: instance.title, text: text.trim() });
    setText('');
    saveDraft('');
    onQueued();
  }

  return (
    <BottomActionBar>
      <StorageFailureBanner />
      {lengthError && <NoticeBanner tone="danger" message={lengthError} />}
      <View className={getInputBoxClass({ hasError, isFocused })}>
        <TextInput
          accessibilityLabel="Add a comment"
          placeholder="Add a comment"
          placeholderTextColor={colors.textMuted}
          multiline
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={setText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="max-h-32 min-w-0 flex-1 px-3.5 py-3 font-regular text-[15px] text-text outline-none"
        />
        <IconButton
          icon="send"
          label="Send comment"
          color="primaryText"
          isDisabled={text.trim() === '' || hasError}
          onPress={sendComment}
        />
      </View>
    </BottomActionBar>
  );
}
