import { ChipGroup, SearchField, StatStrip } from '../../../components';

const FILTERS = [
  { value: 'active', countKey: 'active', label: 'All' },
  { value: 'confirmed', countKey: 'confirmed', label: 'Confirmed' },
  { value: 'pending_payment', countKey: 'pendingPayment', label: 'Awaiting payment' },
  { value: 'waitlisted', countKey: 'waitlisted', label: 'Waitlist' },
  { value: 'unpaid', countKey: 'unpaid', label: 'Unpaid' },
  { value: 'not_checked_in', countKey: 'notCheckedIn', label: 'Not checked in' },
  { value: 'closed', countKey: 'closed', label: 'Cancelled' },
];

function listStats({ counts, capacity }) {
  return [
    { label: 'Confirmed', value: `${counts.confirmed}/${capacity}` },
    { label: 'Checked in', value: counts.confirmed - counts.notCheckedIn },
    { label: 'Waitlist', value: counts.waitlisted },
  ];
}

export function RegistrationFilters({ summary, status, onChangeStatus, search, onChangeSearch }) {
  const { counts } = summary;
  const options = FILTERS.filter(
    ({ value, countKey }) => counts[countKey] > 0 || value === 'active' || value === status,
  ).map(({ value, countKey, label }) => ({ value, label: `${label} · ${counts[countKey]}` }));

  return (
    <>
      <StatStrip stats={listStats(summary)} />
      <SearchField
        value={search}
        onChangeText={onChangeSearch}
        maxLength={100}
        placeholder={summary.registersTeams ? 'Search teams and players' : 'Search players'}
      />
      <ChipGroup scrollable options={options} value={status} onChange={onChangeStatus} />
    </>
  );
}
