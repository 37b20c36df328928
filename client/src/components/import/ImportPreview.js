import { namesLand } from '@land-locator/locator/src/table/roles';
import { LIMITS } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { ActivityIndicator, Text } from 'react-native';
import { importStyles as styles } from '../../styles/import.styles';
import { colors } from '../../theme';
import { importQuestions } from '../../utils/importQuestions';
import { countOf } from '../../utils/importWording';
import ActionButton from '../common/ActionButton';
import Banner from '../common/Banner';
import Card from '../common/Card';
import SelectField from '../common/SelectField';
import TextField from '../common/TextField';
import Page from '../shell/Page';
import ImportColumns from './ImportColumns';
import ImportedRow from './ImportedRow';

export default function ImportPreview({ table, preview, list, onList, onSheet, onBack, onImport }) {
  const { plan, rows, choices, choose, isStale, error } = preview;
  const isReadable = Boolean(plan && (plan.isOwnExport || namesLand(plan.roles)));
  const questions = isReadable ? importQuestions(table, plan, choices) : [];
  const isWaiting = questions.some(({ value, isRequired }) => isRequired && !value);
  const importButton = (
    <ActionButton
      label={`Import ${countOf(table.rows.length, 'row')}`}
      icon="download-outline"
      disabled={!isReadable || isStale || isWaiting || Boolean(error)}
      onPress={onImport}
    />
  );
  return (
    <Page title="Check the table" onBack={onBack} footer={importButton}>
      {error && (
        <Banner kind="error" action={{ label: 'Retry', onPress: () => choose({}) }}>
          {error}
        </Banner>
      )}
      {!plan && !error && <ActivityIndicator aria-label="Reading" color={colors.primary} />}
      {table.sheets.length > 1 && (
        <SelectField
          label="Sheet"
          options={table.sheets.map((sheet) => ({ value: sheet, label: sheet }))}
          value={table.sheet}
          onChange={onSheet}
        />
      )}
      {questions.map(({ label, options, value, answer }) => (
        <SelectField
          key={label}
          label={label}
          options={options}
          value={value}
          onChange={(chosen) => choose(answer(chosen))}
        />
      ))}
      {plan && !isReadable && (
        <Banner kind="error">
          Choose the column with the description, or those with the section, township and range.
        </Banner>
      )}
      {isReadable && (
        <Card style={isStale && styles.stale}>
          <Text style={styles.heading}>First rows</Text>
          {rows.map((row) => (
            <ImportedRow key={row.number} row={row} />
          ))}
        </Card>
      )}
      {plan && !plan.isOwnExport && (
        <ImportColumns
          table={table}
          roles={choices.roles ?? plan.roles}
          startsOpen={!isReadable}
          onChange={(roles) => choose({ roles, quarterOrder: undefined })}
        />
      )}
      {plan && !plan.namesLists && (
        <TextField
          label="Save in list"
          value={list}
          onChangeText={onList}
          maxLength={LIMITS.labelLength}
          enterKeyHint="done"
        />
      )}
    </Page>
  );
}

ImportPreview.propTypes = {
  table: PropTypes.object.isRequired,
  preview: PropTypes.object.isRequired,
  list: PropTypes.string.isRequired,
  onList: PropTypes.func.isRequired,
  onSheet: PropTypes.func.isRequired,
  onBack: PropTypes.func.isRequired,
  onImport: PropTypes.func.isRequired,
};
