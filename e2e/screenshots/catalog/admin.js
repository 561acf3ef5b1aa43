const openQueue = (name) => (page) => page.getByRole('tab', { name }).click();

export default [
  { name: 'admin-review', login: 'alex', link: 'admin' },
  { name: 'admin-review-coaches', login: 'alex', link: 'admin', act: openQueue(/Coaches/) },
  { name: 'admin-review-reports', login: 'alex', link: 'admin', act: openQueue(/Reports/) },
  { name: 'admin-review-courts', login: 'alex', link: 'admin', act: openQueue(/Courts/) },
  {
    name: 'admin-review-decision',
    login: 'alex',
    link: 'admin',
    act: (page) => page.getByRole('button', { name: 'Decline' }).first().click(),
  },
];
