import { useIsFocused } from '@react-navigation/native';
import { limits } from '@visual-ai-answer/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useData, type PickedFile } from '../../data';
import { watchDroppedFiles } from '../../platform/dropped-files';
import { pickers, type PickerName } from '../../platform/pickers';
import type { Problem } from './StatusLine';
import type { DraftFiles } from './use-draft-files';

/** iOS presents one thing at a time, so a picker waits for the consent dialog to leave. */
const DIALOG_LEAVES_MS = 400;

const full = { message: `You can attach up to ${limits.attachments} files.` };
const cameraRefused = { message: 'To take a photo, allow the camera.', needsPermission: true };
const notOpened = { message: 'That could not be opened. Try another photo or file.' };

/** The ways in which files reach a draft: the pickers, and in a browser paste and drop. */
export function usePicking(files: DraftFiles | undefined) {
  const { consent } = useData();
  const takesDrops = useIsFocused() && files !== undefined;
  const [isChoosing, setChoosing] = useState(false);
  const [isHovering, setHovering] = useState(false);

  const add = useEffectEvent((dropped: PickedFile[]) => files?.add(dropped));
  useEffect(
    () => (takesDrops ? watchDroppedFiles({ onFiles: (dropped) => add(dropped), onHover: setHovering }) : undefined),
    [takesDrops],
  );

  async function pickFor(draft: DraftFiles, name: PickerName): Promise<Problem | undefined> {
    const room = limits.attachments - draft.items.filter(({ refusal }) => !refusal).length;
    if (room <= 0) return full;
    // A browser opens its chooser only straight from a tap, so there consent is asked once files are chosen.
    if (Platform.OS !== 'web') {
      const allowed = await consent.obtain(draft.kind);
      if (!allowed.ok) return allowed.failure;
      const mustWait = allowed.value.wasAsked && Platform.OS === 'ios';
      if (mustWait) await new Promise<void>((resume) => setTimeout(resume, DIALOG_LEAVES_MS));
    }
    const picked = (await pickers[name]?.(room)) ?? [];
    if (picked === 'refused') return cameraRefused;
    draft.add(picked);
    return undefined;
  }

  function pick(name: PickerName): void {
    if (!files) return;
    setChoosing(false);
    files.setProblem(undefined);
    pickFor(files, name).then(
      (problem) => problem && files.setProblem(problem),
      () => files.setProblem(notOpened),
    );
  }

  return {
    isChoosing,
    isHovering,
    pick,
    /** The paperclip. A phone keeps photos and files apart, so it first asks which. */
    attach: () => (pickers.photos ? setChoosing(!isChoosing) : pick('files')),
    stopChoosing: () => setChoosing(false),
  };
}
