import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {ButtonRow} from '../../../components/ButtonRow';
import {Notice} from '../../../components/Notice';
import {ScreenFrame} from '../../../components/ScreenFrame';
import {useIsTablet} from '../../../components/useIsTablet';
import {
  isAdded,
  listImportChanges,
  toggleOverride,
} from '../../../importing/importChanges';
import {
  groupReviewItems,
  listUnreadItems,
  REVIEW_GROUPS,
  type ReviewGroup,
  type ReviewItem,
} from '../../../importing/reviewGroups';
import type {AccountSummary} from '../../../services/accounts';
import {sizes, spacing} from '../../../theme/tokens';
import {CardList} from '../CardList';
import {CheckAlerts} from '../CheckAlerts';
import {getCountOptions} from '../importTexts';
import type {ImportFlow, ReviewState} from '../useImportFlow';
import {FileNotices} from './FileNotices';
import {GroupTiles} from './GroupTiles';
import {SkippedRowView, UnreadRowView} from './LeftOutRows';
import {PlannedRowView} from './PlannedRowView';
import {ReviewSummary} from './ReviewSummary';

interface Props {
  state: ReviewState;
  flow: ImportFlow;
  accountSummary: AccountSummary;
  onEditColumns(): void;
}

export function ReviewStep({
  state,
  flow,
  accountSummary,
  onEditColumns,
}: Props) {
  const {t} = useTranslation();
  const isTablet = useIsTablet();
  const {file, fileAccount, overrides} = state;
  const {plan} = state.review;
  const {showState} = flow;
  const unreadItems = useMemo(
    () => listUnreadItems(file, fileAccount.name),
    [file, fileAccount],
  );
  const groups = useMemo(
    () => groupReviewItems(plan, unreadItems),
    [plan, unreadItems],
  );
  const changes = useMemo(
    () => listImportChanges(plan, overrides),
    [plan, overrides],
  );
  const [selectedGroup, selectGroup] = useState<ReviewGroup>(
    REVIEW_GROUPS.find(group => groups[group].length > 0) ?? 'new',
  );
  const changeCount = changes.rowsToAdd.length + changes.rowsToMatch.length;

  const toggleRow = useCallback(
    (position: number) =>
      showState(current =>
        current.step === 'review'
          ? {...current, overrides: toggleOverride(current.overrides, position)}
          : current,
      ),
    [showState],
  );

  function renderRow(item: ReviewItem) {
    switch (item.type) {
      case 'planned':
        return (
          <PlannedRowView
            planned={item.planned}
            isAdded={isAdded(item.planned, overrides)}
            onToggle={toggleRow}
          />
        );
      case 'skipped':
        return <SkippedRowView row={item.row} reason={item.reason} />;
      case 'unread':
        return <UnreadRowView unread={item.unread} format={file.format} />;
    }
  }

  const overview = (
    <>
      <CheckAlerts alerts={changes.alerts} />
      <FileNotices
        file={file}
        fileAccount={fileAccount}
        account={accountSummary.account}
      />
      {unreadItems.length > 0 && (
        <Notice
          tone="warning"
          message={t(
            'importing.review.unreadCount',
            getCountOptions(unreadItems.length),
          )}
        />
      )}
      {plan.rows.length > 0 && groups.duplicate.length === plan.rows.length && (
        <Notice tone="success" message={t('importing.review.upToDate')} />
      )}
      <ReviewSummary
        state={state}
        flow={flow}
        balance={accountSummary.balance}
        netAmount={changes.netAmount}
        onEditColumns={onEditColumns}
      />
    </>
  );

  return (
    <ScreenFrame
      isWide={isTablet}
      footer={
        <ButtonRow>
          <AppButton
            variant="secondary"
            title={t(
              changeCount > 0 ? 'common.cancel' : 'importing.chooseAnother',
            )}
            onPress={
              changeCount > 0 ? () => showState({step: 'start'}) : flow.pickFile
            }
          />
          {changeCount > 0 && (
            <AppButton
              title={t(
                'importing.review.confirm',
                getCountOptions(changeCount),
              )}
              onPress={() => flow.confirmImport(state)}
            />
          )}
        </ButtonRow>
      }>
      <View style={styles.panes}>
        {isTablet && (
          <ScrollView
            style={styles.sidePane}
            contentContainerStyle={styles.sideContent}>
            {overview}
          </ScrollView>
        )}
        <View style={styles.listPane}>
          <CardList
            items={groups[selectedGroup]}
            renderRow={renderRow}
            header={
              <>
                {!isTablet && overview}
                <GroupTiles
                  groups={groups}
                  selectedGroup={selectedGroup}
                  onSelect={selectGroup}
                />
              </>
            }
          />
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  sidePane: {flexGrow: 0, width: sizes.sidePane + spacing.xl},
  sideContent: {gap: spacing.md, padding: spacing.lg, paddingRight: 0},
  listPane: {flex: 1},
});
