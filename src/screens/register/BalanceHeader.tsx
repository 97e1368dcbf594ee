import {useTranslation} from 'react-i18next';
import {AmountText} from '../../components/AmountText';
import {Card} from '../../components/Card';
import {Figure, FigureRow} from '../../components/Figure';
import type {AccountSummary} from '../../services/accounts';

export function BalanceHeader({
  summary: {balance, clearedBalance},
}: {
  summary: AccountSummary;
}) {
  const {t} = useTranslation();
  return (
    <Card>
      <Figure label={t('register.balance')}>
        <AmountText
          amount={balance}
          variant="display"
          testID="register-balance"
        />
      </Figure>
      <FigureRow>
        <Figure label={t('register.cleared')}>
          <AmountText amount={clearedBalance} weight="medium" />
        </Figure>
        <Figure label={t('register.uncleared')}>
          <AmountText
            amount={balance - clearedBalance}
            isSigned
            color="text"
            weight="medium"
          />
        </Figure>
      </FigureRow>
    </Card>
  );
}
