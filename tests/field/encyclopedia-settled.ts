/** The names under which the sources list plants that have since been renamed. */
export const olderNames = {
  'Solanum lycopersicum': 'Lycopersicon esculentum',
  'Prunus dulcis': 'Prunus amygdalus',
  'Actinidia deliciosa': 'Actinidia chinensis',
  'Citrus aurantiifolia': 'Citrus aurantifolia',
  'Matricaria chamomilla': 'Matricaria recutita',
  'Salvia rosmarinus': 'Rosmarinus officinalis',
  'Brassica rapa subsp. pekinensis': 'Brassica pekinensis',
  'Allium porrum': 'Allium ampeloprasum',
  'Rheum rhabarbarum': 'Rheum rhaponticum',
  'Eruca vesicaria': 'Eruca sativa',
};

const firstCut =
  'Ours is the first cut; EcoCrop gives the whole season of a crop cut several times.';
const firstLeaves =
  'Ours is the first picking of leaves; EcoCrop’s is the whole crop, up to flower or seed.';
const fineSeed = 'The seed is as fine as dust or needs light, so ours barely covers it.';
const inRows = 'LiteFarm’s figure leaves no room for a grown tree; ours is orchard spacing.';
const largeSeed =
  'LiteFarm’s depth would barely cover a seed this large, which dries out or is taken by birds.';

/** Why a figure stands although a source differs, by check and entry. The reasons are model-written. */
export const settled = {
  cycle: {
    alfalfa: firstCut,
    berseem: firstCut,
    'red-clover': firstCut,
    ryegrass: firstCut,
    'summer-savory': firstCut,
    tarragon: firstCut,
    basil: firstLeaves,
    dill: firstLeaves,
    oregano: firstLeaves,
    rocket: firstLeaves,
    garlic: 'Ours is planted in autumn and counts the winter; EcoCrop counts growing days.',
    chamomile: 'EcoCrop’s nine months are for an autumn sowing; ours is for one in spring.',
    fenugreek: 'Ours is for greens; the entry’s text gives four months for seed, as EcoCrop does.',
    'white-mustard': 'Ours is when it is dug in as green manure; EcoCrop’s is for ripe seed.',
    strawberry: 'Ours is the first picking from rooted plants set in spring, not the whole season.',
    pineapple: 'EcoCrop counts no cycle beyond 365 days; a sucker takes about a year and a half.',
  },
  spacing: {
    almond: inRows,
    'lambs-lettuce':
      'LiteFarm’s 22.5 cm suits the gap between rows; a rosette is about as wide as ours.',
    'spring-onion': 'LiteFarm’s is for clumps that stay; ours is for stems pulled young.',
    guava: inRows,
    pistachio: inRows,
    apricot: 'LiteFarm’s 15 m is over twice the spread of a grafted tree.',
    avocado: 'LiteFarm’s is a dense, hedged orchard; ours is for a free-standing tree.',
    'black-salsify': 'LiteFarm’s 2.5 cm is as sown; ours is after thinning.',
    horseradish: 'LiteFarm’s suits a crop lifted every year; ours is for a clump that stays.',
    sorghum: 'LiteFarm’s 3.5 cm is a forage stand; ours is for grain.',
  },
  depth: {
    celeriac: fineSeed,
    celery: fineSeed,
    basil: fineSeed,
    oregano: fineSeed,
    purslane: fineSeed,
    thyme: fineSeed,
    asparagus: 'LiteFarm gives the seed’s depth; ours is the trench for crowns.',
    shallot: 'LiteFarm has only onion seed; ours is for sets.',
    'lambs-lettuce': 'LiteFarm’s 3.5 cm would bury so small a seed.',
    chickpea: largeSeed,
    'common-vetch': largeSeed,
    sunflower: largeSeed,
    horseradish: 'LiteFarm gives a seed’s depth, but it is grown from root cuttings.',
  },
  harvest: {
    buckwheat:
      'After LiteFarm’s 21 days it has not even flowered; ours is ripe grain, within EcoCrop’s cycle.',
    spinach: 'LiteFarm’s 21 days give baby leaves; ours is a grown plant, within EcoCrop’s cycle.',
    daikon: 'LiteFarm has only the small spring radish of the same species.',
    'fodder-beet': 'LiteFarm gives the table beet’s 50 days for fodder and sugar beet too.',
    maize: 'At LiteFarm’s 50 days it has no cobs; ours is dry grain, within EcoCrop’s cycle.',
  },
  weeksIndoors: {
    'brussels-sprout':
      'The source starts all cabbages together; ours is timed for a crop in autumn and winter.',
    celery:
      'The source starts it with the cabbages, but it takes weeks longer to come up and reach planting size.',
  },
  temperature: {
    rabbit: 'The source has one figure and no range; it lies within ours.',
  },
};
