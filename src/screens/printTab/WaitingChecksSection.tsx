import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {sumAmounts} from '../../domain/money';
import {useAppNavigation} from '../../navigation/routes';
import type {AccountChecks} from '../../services/printQueue';
import {spacing} from '../../theme/tokens';
import {CheckboxRow} from './CheckboxRow';
import {WaitingCheckRow} from './WaitingCheckRow';

const PAGE_SIZE = 30;

/** One account's waiting checks. All that are shown start out selected; a check that is not shown never prints. */
export function WaitingChecksSection({
  title,
  account,
  checks,
}: AccountChecks & {title?: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [deselectedIds, setDeselectedIds] = useState<string[]>([]);
  const visibleChecks = checks.slice(0, visibleCount);
  const selectedChecks = visibleChecks.filter(
    check => !deselectedIds.includes(check.id),
  );
  const selectedCount = selectedChecks.length;
  const isAllSelected = selectedCount === visibleChecks.length;

  const toggleCheck = (checkId: string) =>
    setDeselectedIds(ids =>
      ids.includes(checkId)
        ? ids.filter(id => id !== checkId)
        : [...ids, checkId],
    );

  return (
    <Section title={title}>
      <CheckboxRow
        isHeading
        label={t('printTab.waiting.selectAll', {account: account.name})}
        title={account.name}
        subtitle={t('printTab.waiting.selection', {
          selectedCount,
          checkCount: checks.length,
        })}
        amount={sumAmounts(selectedChecks)}
        isChecked={isAllSelected || (selectedCount > 0 && 'mixed')}
        onToggle={() =>
          setDeselectedIds(isAllSelected ? checks.map(check => check.id) : [])
        }
      />
      {visibleChecks.map(check => (
        <WaitingCheckRow
          key={check.id}
          check={check}
          isSelected={!deselectedIds.includes(check.id)}
          onToggle={() => toggleCheck(check.id)}
        />
      ))}
      {checks.length > visibleCount && (
        <ListRow
          icon="expand-more"
          color="accent"
          title={t('printTab.waiting.showMore')}
          trailing={null}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <View style={styles.action}>
        <AppButton
          icon="print"
          title={
            selectedCount > 0
              ? t('printTab.waiting.print', {count: selectedCount})
              : t('printTab.waiting.selectFirst')
          }
          disabled={selectedCount === 0}
          onPress={() =>
            navigation.navigate('PrintChecks', {
              transactionIds: selectedChecks.map(check => check.id),
            })
          }
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({action: {padding: spacing.md}});
