import { createContext, useContext, useEffect } from 'react';
import type { View } from 'react-native';

import type { Attachment, FieldValues, Form, FormField, Person } from '../../api/api.types';

/** What react-hook-form holds. `values` includes the read-only ones, which conditions and totals read. */
export interface FormInput {
  values: FieldValues;
  comment: string;
}

/** The form that is being filled in, for a task or a start. */
export interface FormSubject {
  draftId: string;
  taskId?: string;
  definitionId: string;
  workflowName: string;
  /** The task's signature and title. Absent for a start. */
  instance?: { signature: string; title: string };
  form: Form;
  /** What the server holds. */
  storedValues: FieldValues;
  storedAttachments: readonly Attachment[];
  people: readonly Person[];
  /** Fills the form while there is no draft. */
  initialValues?: FieldValues;
  /** Creates the draft without waiting for the first edit. */
  isDraftSavedOnOpen?: boolean;
}

export interface FormSession {
  draftId: string;
  fields: readonly FormField[];
  storedAttachments: readonly Attachment[];
  /** Everyone whose id a person field may hold. */
  people: readonly Person[];
  addPerson(person: Person): void;
  /** Creates or updates the draft from the current input. */
  saveDraft(): void;
  /** Registers a capture in progress; see `usePendingCapture`. Returns the function that ends it. */
  beginCapture(): () => void;
  /** Registers the view to scroll to for the error key `key`. Returns the ref cleanup. */
  registerAnchor(key: string, view: View | null): () => void;
}

export const FormSessionContext = createContext<FormSession | null>(null);

export function useFormSession(): FormSession {
  const session = useContext(FormSessionContext);
  if (!session) throw new Error('useFormSession requires a FormEditor ancestor');
  return session;
}

/**
 * While `isPending`, the form offers no path and ignores changes from the server, so that a photo,
 * recording, file or location that is still being added to the draft is not lost.
 */
export function usePendingCapture(isPending: boolean): void {
  const { beginCapture } = useFormSession();
  useEffect(() => (isPending ? beginCapture() : undefined), [isPending, beginCapture]);
}
