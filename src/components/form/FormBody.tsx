import { useFormContext, useWatch } from 'react-hook-form';

import type { FormField } from '../../api/api.types';
import { useDraftAttachments } from '../../hooks/useDrafts';
import { evaluateForm, isEditableField } from '../../lib/fields';
import { dependsOnInput } from '../../lib/formInput';
import { RowGroup, SectionHeading, ValueRow } from '..';
import { AttachmentRows } from '../values/AttachmentRows';
import { FieldValueRows } from '../values/FieldValueRows';
import { AttachmentStrip } from './attachments/AttachmentStrip';
import { StepAttachments } from './attachments/StepAttachments';
import { CommentInput } from './CommentInput';
import { FieldGrid, FieldSlot } from './fields/FieldSlot';
import { FieldInput } from './fields/FieldInput';
import { TableInput } from './fields/TableInput';
import { useFormSession, type FormInput, type FormSubject } from './FormSession';

export function FormBody({ subject, isReadOnly }: { subject: FormSubject; isReadOnly: boolean }) {
  return isReadOnly ? <ReadOnlyBody subject={subject} /> : <EditableBody subject={subject} />;
}

/** The header card of a task already shows its title. */
function isShownAsTitle({ instance, form }: FormSubject, field: FormField): boolean {
  return instance !== undefined && field.key === form.titleFieldKey && field.readOnly && !field.multiline;
}

function EditableBody({ subject }: { subject: FormSubject }) {
  const { form, storedValues, storedAttachments, taskId } = subject;
  const { people } = useFormSession();
  // `compute` re-renders this component only when a field appears or disappears.
  const visibleKeys = useWatch<FormInput, 'values', FormInput, string[]>({
    name: 'values',
    compute: (values) => evaluateForm(form.fields, values).visibleFields.map(({ key }) => key),
  });
  const visibleFields = form.fields.filter(({ key }) => visibleKeys.includes(key));
  const inputFields = visibleFields.filter((field) => dependsOnInput(field, form.fields));
  const summaryFields = visibleFields.filter(
    (field) => !inputFields.includes(field) && !isShownAsTitle(subject, field),
  );
  const earlierAttachments = storedAttachments.filter(
    ({ fieldKey }) => !inputFields.some(({ key }) => key === fieldKey),
  );
  const isTask = taskId !== undefined;
  const hasAttachmentField = form.fields.some(
    (field) => field.type === 'attachment' && isEditableField(field) && !field.visibleWhen,
  );

  return (
    <>
      <FieldValueRows fields={summaryFields} values={storedValues} people={people} />
      {earlierAttachments.length > 0 && (
        <>
          <SectionHeading title="Attachments" />
          <AttachmentRows attachments={earlierAttachments} fields={form.fields} />
        </>
      )}
      {isTask && inputFields.length > 0 && <SectionHeading title="To fill in" />}
      {inputFields.length > 0 && (
        <FieldGrid>
          {inputFields.map((field) => (
            <FieldSlot key={field.key} field={field} anchorKey={field.key}>
              {field.type === 'table' ? (
                <TableInput field={field} />
              ) : (
                <FieldInput field={field} name={`values.${field.key}`} />
              )}
            </FieldSlot>
          ))}
        </FieldGrid>
      )}
      {isTask && <SectionHeading title={form.paths.length > 1 ? 'Your decision' : 'Anything to add'} />}
      {(isTask || form.paths.some(({ requiresComment }) => requiresComment)) && <CommentInput />}
      {(isTask || !hasAttachmentField) && <StepAttachments label={isTask ? undefined : 'Attachments'} />}
    </>
  );
}

/** Everything that was entered, as text. */
function ReadOnlyBody({ subject }: { subject: FormSubject }) {
  const { form, storedAttachments, draftId } = subject;
  const { people } = useFormSession();
  const input = useFormContext<FormInput>().getValues();
  const draftAttachments = useDraftAttachments(draftId);
  const { values, visibleFields } = evaluateForm(form.fields, input.values);

  return (
    <>
      <FieldValueRows
        fields={visibleFields.filter((field) => !isShownAsTitle(subject, field))}
        values={values}
        people={people}
      />
      {input.comment.trim() !== '' && (
        <RowGroup>
          <ValueRow label="Your comment" value={input.comment} />
        </RowGroup>
      )}
      {storedAttachments.length + draftAttachments.length > 0 && <SectionHeading title="Attachments" />}
      {storedAttachments.length > 0 && (
        <AttachmentRows attachments={storedAttachments} fields={form.fields} />
      )}
      {draftAttachments.length > 0 && <AttachmentStrip attachments={draftAttachments} />}
    </>
  );
}
