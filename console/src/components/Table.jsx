import { useTranslation } from 'react-i18next';
import { Button } from './Button.jsx';
import { Loaded } from './Loaded.jsx';

const alignment = (column) => (column.numeric ? 'numeric' : undefined);

function Rows({ label, columns, rows, rowKey = (row, index) => row.id ?? index }) {
  return (
    <div className="table" role="group" aria-label={label} tabIndex={0}>
      <table aria-label={label}>
        <thead>
          <tr>
            {columns.map((column) => (
              <th key={column.header} scope="col" className={alignment(column)}>
                {column.header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={rowKey(row, index)}>
              {columns.map((column) => (
                <td key={column.header} className={alignment(column)}>
                  {column.cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** `columns` are `{header, cell(row), numeric?}`. Give it `rows`, or a `query` of a list. */
export function Table({ rows, query = { data: rows }, empty, ...table }) {
  const { t } = useTranslation();
  return (
    <>
      <Loaded query={query} empty={empty}>
        {(data) => <Rows rows={data} {...table} />}
      </Loaded>
      {query.hasNextPage && (
        <div className="row">
          <Button busy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
            {t('more')}
          </Button>
        </div>
      )}
    </>
  );
}
