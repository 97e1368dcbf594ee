import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {Notice} from '../../components/Notice';
import {useAction} from '../../components/useAction';
import {reportUnexpectedError} from '../../services/errorReports';
import {signIn, type SignInResult} from '../../services/lock';
import {useAuthenticationMethodQuery} from '../../store/lockApi';
import {LockLayout} from './LockLayout';

const METHOD_ICONS = {
  face: 'face',
  fingerprint: 'fingerprint',
  passcode: 'dialpad',
  none: 'lock-open',
} as const;

interface Props {
  isSettingUnreadable: boolean;
  onSignedIn(): void;
}

export function LockScreen({isSettingUnreadable, onSignedIn}: Props) {
  const {t} = useTranslation();
  const {data: method = 'none', isLoading} = useAuthenticationMethodQuery();
  const [result, setResult] = useState<SignInResult>();

  const [startSignIn, isSigningIn] = useAction(async context => {
    // A toast would be hidden behind the lock, so a failure becomes this screen's notice.
    const nextResult = await signIn(context).catch(error => {
      reportUnexpectedError(context, error);
      return 'failed' as const;
    });
    setResult(nextResult);
    if (nextResult === 'authenticated') {
      onSignedIn();
    }
  });

  // The prompt opens by itself once, after the screen has said which method it uses.
  const isPromptDue = !isLoading && !isSettingUnreadable && !result;
  useEffect(() => {
    if (isPromptDue) {
      startSignIn();
    }
  }, [isPromptDue, startSignIn]);

  if (result === 'passcodeRemoved') {
    return (
      <LockLayout
        title={t('lock.passcodeRemoved.title')}
        message={t('lock.passcodeRemoved.message')}>
        <AppButton
          title={t('lock.passcodeRemoved.action')}
          onPress={onSignedIn}
        />
      </LockLayout>
    );
  }

  return (
    <LockLayout title={t('lock.title')} message={t(`lock.hints.${method}`)}>
      {isSettingUnreadable && (
        <Notice tone="warning" message={t('lock.errors.settingUnreadable')} />
      )}
      {(result === 'failed' || result === 'lockedOut') && (
        <Notice tone="danger" message={t(`lock.errors.${result}`)} />
      )}
      <AppButton
        icon={METHOD_ICONS[method]}
        title={t(`lock.actions.${method}`)}
        isLoading={isSigningIn}
        onPress={startSignIn}
      />
    </LockLayout>
  );
}
