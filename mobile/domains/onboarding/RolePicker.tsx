import { ROLE_TITLE_LENGTH } from '@career/rules/api/requests';
import { matchRole, searchRoles } from '@career/rules/roles/match';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Field } from '@/components/Field';
import { Stack } from '@/components/Stack';
import { TextLink } from '@/components/TextLink';
import { useAppSelector } from '../store/hooks';

const SUGGESTIONS = 3;
const COMMON_ROLE_IDS = ['product-manager', 'software-engineer', 'engineering-manager'];

interface RolePickerProps {
  value: string;
  error?: string;
  onChange(title: string): void;
}

/** One field for both ways: it searches the catalog, and what is typed may stand as it is. */
export function RolePicker({ value, error, onChange }: RolePickerProps): ReactElement {
  const { t } = useTranslation();
  const roles = useAppSelector((state) => state.catalog.roles);
  const [showsAll, setShowsAll] = useState(false);
  const query = useDeferredValue(value.trim());
  const { picked, results, nearest } = useMemo(
    () => ({
      picked: roles.find((role) => role.title === query),
      results: searchRoles(query, roles),
      nearest: matchRole(query, roles),
    }),
    [query, roles],
  );
  const common = roles.filter((role) => COMMON_ROLE_IDS.includes(role.id));
  const few = picked ? [picked] : (query ? results : common).slice(0, SUGGESTIONS);
  const isFreeText = !picked && query.length >= ROLE_TITLE_LENGTH.min;
  const freeTextHint = nearest
    ? t('onboarding.nearestRole', { role: nearest.title })
    : t('onboarding.noNearRole');
  const shown = showsAll ? searchRoles('', roles) : few;
  return (
    <Stack>
      <Field
        label={t('onboarding.roleLabel')}
        placeholder={t('onboarding.rolePlaceholder')}
        hint={isFreeText ? freeTextHint : undefined}
        value={value}
        error={error}
        maxLength={ROLE_TITLE_LENGTH.max}
        autoCorrect={false}
        onChange={(title) => {
          setShowsAll(false);
          onChange(title);
        }}
      />
      {shown.length > 0 && (
        <ChoiceGroup label={t('onboarding.catalogRoles')}>
          {shown.map((role) => (
            <ChoiceRow
              key={role.id}
              title={role.title}
              description={role === picked ? role.description : undefined}
              selected={role === picked}
              onPress={() => {
                setShowsAll(false);
                onChange(role.title);
              }}
            />
          ))}
        </ChoiceGroup>
      )}
      {!showsAll && (
        <TextLink
          label={t('onboarding.allRoles', { count: roles.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Stack>
  );
}
