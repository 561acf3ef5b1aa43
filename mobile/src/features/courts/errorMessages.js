export default {
  image_too_large: 'That photo is too large. Pick one under 50 megapixels.',
  invalid_image: "That file isn't a photo we can read. Pick a JPEG, PNG or WebP.",
  too_many_corrections: ({ limit }) =>
    `You have ${limit} suggestions waiting. Try again once we've reviewed them.`,
  too_many_photos: ({ limit }) => `A court can have up to ${limit} photos. Remove one first.`,
};
