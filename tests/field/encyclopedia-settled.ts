/** The names under which the sources list plants that have since been renamed. */
export const olderNames = {
  'Solanum lycopersicum': 'Lycopersicon esculentum',
  'Prunus dulcis': 'Prunus amygdalus',
  'Actinidia deliciosa': 'Actinidia chinensis',
  'Citrus aurantiifolia': 'Citrus aurantifolia',
  'Matricaria chamomilla': 'Matricaria recutita',
  'Salvia rosmarinus': 'Rosmarinus officinalis',
  'Eruca vesicaria': 'Eruca sativa',
};

const firstCut =
  'Ours is the first cut; EcoCrop gives the whole season of a crop cut several times.';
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
    chamomile: 'EcoCrop’s nine months are for an autumn sowing; ours is for one in spring.',
    fenugreek: 'Ours is for greens; the entry’s text gives four months for seed, as EcoCrop does.',
    'white-mustard': 'Ours is when it is dug in as green manure; EcoCrop’s is for ripe seed.',
    strawberry: 'Ours is the first picking from rooted plants set in spring, not the whole season.',
    pineapple: 'EcoCrop counts no cycle beyond 365 days; a sucker takes about a year and a half.',
  },
  spacing: {
    almond: inRows,
    guava: inRows,
    pistachio: inRows,
    apricot: 'LiteFarm’s 15 m is over twice the spread of a grafted tree.',
    avocado: 'LiteFarm’s is a dense, hedged orchard; ours is for a free-standing tree.',
    'black-salsify': 'LiteFarm’s 2.5 cm is as sown; ours is after thinning.',
    horseradish: 'LiteFarm’s suits a crop lifted every year; ours is for a clump that stays.',
    sorghum: 'LiteFarm’s 3.5 cm is a forage stand; ours is for grain.',
  },
  depth: {
    celeriac: 'The seed needs light, so ours barely covers it.',
    chickpea: largeSeed,
    'common-vetch': largeSeed,
    sunflower: largeSeed,
    horseradish: 'LiteFarm gives a seed’s depth, but it is grown from root cuttings.',
  },
  harvest: {
    buckwheat:
      'After LiteFarm’s 21 days it has not even flowered; ours is ripe grain, within EcoCrop’s cycle.',
    daikon: 'LiteFarm has only the small spring radish of the same species.',
    'fodder-beet': 'LiteFarm gives the table beet’s 50 days for fodder and sugar beet too.',
    maize: 'At LiteFarm’s 50 days it has no cobs; ours is dry grain, within EcoCrop’s cycle.',
  },
  temperature: {
    rabbit: 'The source has one figure and no range; it lies within ours.',
  },
};
