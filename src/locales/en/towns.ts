export const towns = {
  placeholder: 'Choose a town',
  search: 'Search towns',
  recent: 'Recent',
  largest: 'Main towns',
  suburbOf: 'Near {{city}}',
  noMatch: {
    title: 'No town found',
    message: 'Check the spelling, or try the nearest bigger town.',
  },
  nearest: {
    title: 'Nearest to you',
    action: 'Use my location',
    idle: 'Find the town nearest to you',
    locating: 'Finding your town…',
    denied: 'Location isn’t allowed. Search by name, or allow it in your settings.',
    unavailable: 'We couldn’t find you. Check that location is on, or search by name.',
    out_of_range: 'There’s no Ayari town near you. Search by name.',
  },
  routeMap: 'Map of the route: {{towns}}',
} as const;
