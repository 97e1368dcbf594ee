import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SegmentedField} from '../../components/form/SegmentedField';
import {SwitchField} from '../../components/form/SwitchField';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {CHECK_SIZES, type Account} from '../../domain/records';
import {spacing} from '../../theme/tokens';
import {describeBlankPaper, type BlankPaperOptions} from './describeBlankPaper';
import {MicrPaperNotice} from './MicrPaperNotice';

export function BulkPaperSection({
  account,
  options,
}: {
  account: Account;
  options: BlankPaperOptions;
}) {
  const {t} = useTranslation();
  return (
    <>
      <Section>
        <ListRow
          icon="insert-drive-file"
          title={t('bulkPrint.paper')}
          subtitle={describeBlankPaper(account, options)}
        />
        {options.kind === 'depositSlips' && (
          <View style={styles.size}>
            <SegmentedField
              name="slipSize"
              label={t('bulkPrint.slipSize')}
              options={CHECK_SIZES.map(value => ({
                value,
                label: t(`depositSlips.preview.formats.${value}`),
              }))}
            />
          </View>
        )}
        <SwitchField
          name="hasPreprintedForm"
          icon="article"
          title={t('bulkPrint.hasForm')}
          subtitle={t('bulkPrint.hasFormHint')}
        />
      </Section>
      <MicrPaperNotice />
    </>
  );
}

const styles = StyleSheet.create({size: {padding: spacing.md}});
