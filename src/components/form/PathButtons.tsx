import { useState } from 'react';
import { View } from 'react-native';

import type { Path } from '../../api/api.types';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ActionMenuSheet, AppButton, ConfirmSheet, NoticeBanner } from '..';

const MAX_BUTTON_COUNT = 3;

interface PathButtonsProps {
  paths: readonly Path[];
  /** Names what a destructive path applies to: a quoted title, or "3 tasks". */
  subjectText: string;
  /** The path that is being submitted. */
  activePath?: Path;
  isDisabled?: boolean;
  onValidate: (path: Path) => boolean;
  onSubmit: (path: Path) => void;
}

/** The first path sits at the trailing edge. Beyond three, the others move into a menu. */
export function PathButtons({
  paths,
  subjectText,
  activePath,
  isDisabled,
  onValidate,
  onSubmit,
}: PathButtonsProps) {
  const isOffline = useIsOffline();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [confirmation, setConfirmation] = useState<{ path: Path; isOpen: boolean }>();
  const blockedPaths = paths.filter(({ requiresReauth }) => requiresReauth && isOffline);
  const buttonPaths = paths.length > MAX_BUTTON_COUNT ? paths.slice(0, 1) : paths;
  const menuPaths = paths.filter((path) => !buttonPaths.includes(path) && !blockedPaths.includes(path));

  function choosePath(path: Path) {
    if (!onValidate(path)) return;
    if (path.style === 'destructive') setConfirmation({ path, isOpen: true });
    else onSubmit(path);
  }

  return (
    <>
      {blockedPaths.length > 0 && (
        <NoticeBanner
          tone="warning"
          icon="cloud-offline-outline"
          message={`Go online to choose ${blockedPaths.map(({ name }) => `“${name}”`).join(' or ')}: you have to confirm it’s you.`}
        />
      )}
      <View className="flex-row flex-wrap gap-2.5">
        {menuPaths.length > 0 && (
          <AppButton
            label="More options"
            variant="secondary"
            isBusy={activePath && menuPaths.includes(activePath)}
            isDisabled={isDisabled || !!activePath}
            onPress={() => setIsMenuOpen(true)}
            className="grow"
          />
        )}
        {[...buttonPaths].reverse().map((path) => (
          <AppButton
            key={path.id}
            label={path.name}
            variant={path.style}
            icon={path.requiresReauth ? 'finger-print' : undefined}
            isBusy={path.id === activePath?.id}
            isDisabled={
              isDisabled || blockedPaths.includes(path) || (!!activePath && path.id !== activePath.id)
            }
            onPress={() => choosePath(path)}
            className={`max-w-full ${path.style === 'primary' ? 'grow-[2]' : 'grow'}`}
          />
        ))}
      </View>
      <ActionMenuSheet
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="More options"
        actions={menuPaths.map((path) => ({
          label: path.name,
          icon: path.style === 'destructive' ? 'close-circle-outline' : 'arrow-forward',
          isDestructive: path.style === 'destructive',
          onPress: () => choosePath(path),
        }))}
      />
      {confirmation && (
        <ConfirmSheet
          isVisible={confirmation.isOpen}
          onClose={() => setConfirmation({ ...confirmation, isOpen: false })}
          onConfirm={() => {
            setConfirmation({ ...confirmation, isOpen: false });
            if (confirmation.isOpen) onSubmit(confirmation.path);
          }}
          icon="alert-circle-outline"
          title={`${confirmation.path.name}?`}
          message={`This decides ${subjectText} and can’t be undone.`}
          confirmLabel={`Yes, ${confirmation.path.name.toLowerCase()}`}
          cancelLabel="Go back"
          isDestructive
        />
      )}
    </>
  );
}
