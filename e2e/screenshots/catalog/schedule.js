export default [
  { name: 'schedule', login: 'maya', link: 'schedule' },
  {
    name: 'schedule-past',
    login: 'maya',
    link: 'schedule',
    act: (page) => page.getByRole('tab', { name: 'Past' }).click(),
  },
];
