async function getCourtId(api, name) {
  const { items } = await api.get('/api/courts');
  return items.find((court) => court.name === name).id;
}

const linkToCourt = (name) => async (api) => `courts/${await getCourtId(api, name)}`;

const editCourt = (tab) => async (api) => ({
  courtId: await getCourtId(api, 'Lakeside Sand Courts'),
  tab,
});

const courtsTab = { login: 'maya', screen: 'Tabs', params: { screen: 'Courts' } };

export default [
  { name: 'courts', ...courtsTab },
  { name: 'courts-location-denied', ...courtsTab, location: 'denied', states: ['loaded'] },
  {
    name: 'courts-filters',
    ...courtsTab,
    act: (page) => page.getByRole('button', { name: 'Filters' }).click(),
  },
  {
    name: 'courts-selected',
    ...courtsTab,
    states: ['loaded'],
    act: async (page) => {
      await page.getByRole('checkbox', { name: 'Sand' }).click();
      await page.getByRole('checkbox', { name: 'Lights' }).click();
      await page.getByRole('button', { name: 'Pin: Millpond Park' }).click();
    },
  },
  { name: 'court-detail', login: 'maya', link: linkToCourt('Eastside Fieldhouse') },
  {
    name: 'court-detail-sparse',
    login: 'maya',
    link: linkToCourt('Choctaw Park'),
    states: ['loaded'],
  },
  {
    name: 'court-detail-call',
    login: 'maya',
    link: linkToCourt('Middle Creek Community Center'),
    states: ['loaded', 'small'],
  },
  { name: 'court-directory', login: 'alex', screen: 'CourtDirectory' },
  { name: 'court-editor', login: 'alex', screen: 'CourtEditor', params: editCourt('details') },
  ...['photos', 'bookings', 'blocks'].map((tab) => ({
    name: `court-editor-${tab}`,
    login: 'alex',
    screen: 'CourtEditor',
    params: editCourt(tab),
    states: ['loaded', 'small'],
  })),
  {
    name: 'court-editor-conflict',
    login: 'alex',
    screen: 'CourtEditor',
    params: editCourt('details'),
    states: ['loaded', 'small'],
    act: async (page) => {
      await page.getByRole('switch', { name: 'Retire this court' }).click();
      await page.getByRole('button', { name: 'Save changes' }).click();
      await page.getByRole('button', { name: /^Cancel and refund/ }).waitFor();
    },
  },
  {
    name: 'court-block-editor',
    login: 'alex',
    screen: 'CourtBlockEditor',
    params: async (api) => ({
      courtId: await getCourtId(api, 'Lakeside Sand Courts'),
      timeZone: 'America/New_York',
    }),
    states: ['loaded', 'offline', 'small'],
  },
];
