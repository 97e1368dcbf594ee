import {useTranslation} from 'react-i18next';
import {Section} from '../../components/Section';
import {IMAGE_ROLES} from '../../domain/records';
import type {
  AccountImageChanges,
  AccountImages,
} from '../../services/accountImages';
import {AccountImageRow} from './AccountImageRow';

interface Props {
  /** The images to show, unsaved changes included. */
  images: AccountImages;
  /** Receives the one role that changed. */
  onChange(changes: AccountImageChanges): void;
}

export function AccountImagesSection({images, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <Section title={t('images.title')} footer={t('images.footer')}>
      {IMAGE_ROLES.map(role => (
        <AccountImageRow
          key={role}
          imageRole={role}
          image={images[role]}
          onChange={image => onChange({[role]: image})}
        />
      ))}
    </Section>
  );
}
