const RALEIGH_CITY_ID = 4487042;

/** Returns a signed-in coach whose certification an admin has approved. */
export async function createCertifiedCoach(createUser, displayName = 'Renee Cole') {
  const coach = await createUser({ displayName });
  await coach.api.put('/api/me/coach', {
    certification: 'Beach level 2',
    bio: 'Lots of reps.',
    specialities: ['serving'],
    surfaces: ['sand'],
    locationName: 'Lakeside Sand Courts',
    cityId: RALEIGH_CITY_ID,
    pricePerHourCents: 6000,
    paymentMode: 'in_app',
    offersTrial: true,
  });
  const admin = await createUser({ roles: ['admin'] });
  const { items } = await admin.api.get('/api/admin/reviews/coaches', { limit: 100 });
  const request = items.find((item) => item.user.id === coach.id);
  await admin.api.post(`/api/admin/reviews/coaches/${request.id}/decision`, { isApproved: true });
  return coach;
}
