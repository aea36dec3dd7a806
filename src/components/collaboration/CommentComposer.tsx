import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useAccount, useAccountSelector } from '../../../context/AccountContext';
import type { InstanceDetail } from '../../api/api.types';
import { validateNoteLength } from '../../lib/noteValidation';
import { workActions } from '../../store/work/workSlice';
import { useAppTheme } from '../../theme';
import { BottomActionBar, getInputBoxClass, IconButton, NoticeBanner } from '..';
import { StorageFailureBanner } from '../sync/SyncBanners';

interface CommentComposerProps {
  instance: InstanceDetail;
  /** The comment is in the outbox, which sends it now or when the network returns. */
  onQueued: () => void;
}

export function CommentComposer({ instance, onQueued }: CommentComposerProps) {
  const { outbox, store } = useAccount();
  const { colors } = useAppTheme();
  const text = useAccountSelector(({ work }) => work.commentDrafts[instance.id] ?? '');
  const [isFocused, setIsFocused] = useState(false);
  const lengthError = validateNoteLength(text);
  const hasError = lengthError !== undefined;

  function setText(nextText: string) {
    store.dispatch(workActions.commentDraftSaved({ instanceId: instance.id, text: nextText }));
  }

  function sendComment() {
    void outbox.submitComment({ instanceId: instance.id, title: instance.title, text: text.trim() });
    setText('');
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
