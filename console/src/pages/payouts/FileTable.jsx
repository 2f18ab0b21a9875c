import { useTranslation } from 'react-i18next';
import { DownloadButton, Message, Table } from '../../components/index.js';
import { dateTime, money } from '../../format.js';
import { ConfirmButton } from './ConfirmButton.jsx';
import { Tally } from './Tally.jsx';

function FileActions({ run, file }) {
  const { t } = useTranslation('payouts');
  const { id, currency, part } = file;
  const held = file.held > 0 && <Message tone="warning">{t('files.holdsOldIban')}</Message>;
  return (
    <div className="row">
      <DownloadButton
        kind={id ? 'secondary' : 'primary'}
        path={`/operator/payout-runs/${run.id}/file`}
        params={{ currency, part }}
        filename={`payouts-${run.createdAt.slice(0, 10)}-${run.id.slice(0, 8)}-${currency}-${part}.xml`}
      >
        {t(id ? 'files.downloadAgain' : 'files.download')}
      </DownloadButton>
      {id && file.pending > 0 && (
        <ConfirmButton label={t('files.sent')} path={`/operator/payout-files/${id}/sent`}>
          <p>{t('files.sentExplain', { count: file.pending })}</p>
          {held}
        </ConfirmButton>
      )}
      {id && file.pending > 0 && file.sent === 0 && !file.reportedAt && (
        <ConfirmButton
          kind="danger"
          label={t('files.withdraw')}
          path={`/operator/payout-files/${id}/withdraw`}
        >
          <p>{t('files.withdrawExplain')}</p>
        </ConfirmButton>
      )}
    </div>
  );
}

export function FileTable({ run }) {
  const { t } = useTranslation('payouts');
  const nameOf = (file) => (file.part > 1 ? t('files.part', file) : file.currency);
  const columns = [
    {
      header: t('columns.file'),
      cell: (file) => (
        <>
          <strong>{nameOf(file)}</strong>
          <p className="muted">
            {file.id
              ? t('files.downloaded', { time: dateTime(file.downloadedAt) })
              : t('files.new')}
          </p>
          {file.held > 0 && <p className="fault">{t('files.holdsOldIban')}</p>}
        </>
      ),
    },
    { header: t('columns.payouts'), cell: (file) => <Tally tallies={[file]} /> },
    {
      header: t('columns.amount'),
      numeric: true,
      cell: (file) => money(file.amountMinor, file.currency),
    },
    { header: t('actions'), cell: (file) => <FileActions run={run} file={file} /> },
  ];
  return (
    <Table
      label={t('files.title')}
      rows={run.files}
      rowKey={nameOf}
      columns={columns}
      empty={t('empty.files')}
    />
  );
}
