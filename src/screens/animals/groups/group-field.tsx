import { t } from '@lingui/core/macro';
import { listGroups } from '@/store/livestock/groups';
import { Chips } from '@/ui/chips';
import { Input } from '@/ui/input';
import { Field } from '../../shared/fields';
import { usePaged } from '../../shared/use-live';

/** The group by its name, as the value `groupName`: a name that is new makes a group. */
export function GroupField() {
  const groups = usePaged(listGroups, null).data ?? [];
  return (
    <Field<string> name="groupName" label={t`Group`}>
      {(input) => (
        <>
          <Input {...input} placeholder={t`Name of a new group`} />
          {groups.length > 0 && (
            <Chips
              label={t`Groups`}
              value={input.value}
              onChange={input.onChange}
              options={[
                ...groups.map(({ name }) => ({ value: name, label: name })),
                { value: null, label: t`No group` },
              ]}
            />
          )}
        </>
      )}
    </Field>
  );
}
