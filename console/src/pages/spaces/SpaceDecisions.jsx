import { isApproved } from '@kerbwise/rules/space';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { ActionButton, DialogButton, Field, Form } from '../../components/index.js';

function ApproveForm({ space, path, onDone }) {
  const { t } = useTranslation('spaces');
  // The revision on screen when the dialog opened. The list behind it may be read again meanwhile.
  const [revision] = useState(space.revision);
  return (
    <Form
      action={(values) => api.post(`${path}/approve`, { ...values, revision })}
      submitLabel={t('decide.approve')}
      onDone={onDone}
    >
      <Field
        name="isGreen"
        type="checkbox"
        label={t('decide.green')}
        hint={t('decide.greenHint')}
        defaultChecked={space.isGreen}
      />
    </Form>
  );
}

export function SpaceDecisions({ space }) {
  const { t } = useTranslation('spaces');
  const { title, status, isGreen } = space;
  const path = `/operator/spaces/${space.id}`;
  const refusal = isApproved(space) ? 'takeDown' : 'reject';
  if (status === 'rejected') return null;
  return (
    <>
      {status === 'review' ? (
        <DialogButton
          kind="primary"
          label={t('decide.approve')}
          title={t('decide.approveTitle', { title })}
        >
          {(close) => <ApproveForm space={space} path={path} onDone={close} />}
        </DialogButton>
      ) : (
        <ActionButton action={() => api.put(`${path}/green`, { isGreen: !isGreen })}>
          {t(isGreen ? 'decide.unmarkGreen' : 'decide.markGreen')}
        </ActionButton>
      )}
      <DialogButton
        kind="danger"
        label={t(`decide.${refusal}`)}
        title={t(`decide.${refusal}Title`, { title })}
      >
        {(close) => (
          <Form
            kind="danger"
            action={(values) => api.post(`${path}/reject`, values)}
            submitLabel={t(`decide.${refusal}`)}
            onDone={close}
          >
            <Field
              name="reason"
              type="textarea"
              label={t('decide.reason')}
              hint={t('decide.reasonHint')}
            />
          </Form>
        )}
      </DialogButton>
    </>
  );
}
