import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useAccount } from '../../../context/AccountContext';
import type { FieldValues, Person } from '../../api/api.types';
import { formatFieldValue } from '../../lib/fields';
import { mergeEnteredValues, pickChangedValues } from '../../lib/formInput';
import type { FormInput, FormSubject } from './FormSession';

function getDraftTitle(
  { instance, form, workflowName }: FormSubject,
  values: FieldValues,
  people: readonly Person[],
) {
  const titleField = form.fields.find(({ key }) => key === form.titleFieldKey);
  const enteredTitle = titleField && formatFieldValue(titleField, values[titleField.key], { people });
  return instance?.title || enteredTitle || workflowName;
}

/** Creates the form state from the draft, and writes every later change back to the draft. */
export function useDraftForm(subject: FormSubject) {
  const { drafts } = useAccount();
  const [openedDraft] = useState(() => drafts.get(subject.draftId));
  const [defaultValues] = useState<FormInput>(() => ({
    values: mergeEnteredValues(
      subject.form.fields,
      subject.storedValues,
      openedDraft?.values ?? subject.initialValues ?? {},
    ),
    comment: openedDraft?.comment ?? '',
  }));
  const formMethods = useForm<FormInput>({ defaultValues: defaultValues as Partial<FormInput> });
  const { getValues, subscribe } = formMethods;
  const [people, setPeople] = useState(() => [...subject.people, ...(openedDraft?.people ?? [])]);

  // `saveDraft` keeps its identity, so that a refreshed task does not re-render every field.
  const latest = useRef({ subject, people });
  useEffect(() => {
    latest.current = { subject, people };
  });

  const saveDraft = useCallback(() => {
    const { subject: current, people: knownPeople } = latest.current;
    const { values, comment } = getValues();
    drafts.save({
      id: current.draftId,
      taskId: current.taskId,
      definitionId: current.definitionId,
      workflowName: current.workflowName,
      title: getDraftTitle(current, values, knownPeople),
      values: pickChangedValues(current.form.fields, current.storedValues, values),
      comment,
      people: knownPeople,
    });
  }, [drafts, getValues]);

  const addPerson = useCallback((person: Person) => {
    latest.current.people = [...latest.current.people.filter(({ id }) => id !== person.id), person];
    setPeople(latest.current.people);
  }, []);

  const watchChanges = useEffectEvent(() => {
    if (subject.isDraftSavedOnOpen) saveDraft();
    // react-hook-form also notifies when a field mounts, which must not create a draft.
    let savedJson = JSON.stringify(defaultValues);
    return subscribe({
      formState: { values: true },
      callback() {
        const json = JSON.stringify(getValues());
        if (json !== savedJson) saveDraft();
        savedJson = json;
      },
    });
  });

  useEffect(() => {
    const unsubscribe = watchChanges();
    return () => {
      unsubscribe();
      void drafts.flush();
    };
  }, [drafts]);

  return { formMethods, people, addPerson, saveDraft };
}
