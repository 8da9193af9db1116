export type TemplateKind = 'sandbar' | 'safety';

type Template = {
  title: string;
  /** Item texts in list order. Each key is part of a record id, so it must never change. */
  items: Record<string, string>;
};

export const TEMPLATES: Record<TemplateKind, Template> = {
  sandbar: {
    title: 'Sandbar',
    items: {
      tide: 'Tide checked: enough water to leave',
      forecast: 'Wind and storm forecast checked',
      floatPlan: 'Someone ashore knows the plan',
      fuel: 'Fuel to get there and back, plus a third in reserve',
      drainPlug: 'Drain plug in',
      lifeJackets: 'Life jackets that fit every guest and child',
      anchors: 'Bow anchor, and a stern anchor or sand spike',
      fenders: 'Fenders and lines for rafting up',
      ladder: 'Boarding ladder',
      water: 'Drinking water',
      cooler: 'Cooler, ice and food',
      sunProtection: 'Sunscreen, hats and sunglasses',
      shade: 'Bimini or umbrella',
      waterShoes: 'Water shoes and towels',
      firstAid: 'First-aid kit with sting relief',
      phone: 'Charged phone in a dry bag',
      jumpPack: 'Jump pack, in case the stereo drains the battery',
      trashBags: 'Trash bags',
      soberSkipper: 'A sober skipper for the ride home',
    },
  },
  safety: {
    title: 'Safety',
    items: {
      lifeJackets: 'Life jacket for each person, the right size and within reach',
      childLifeJackets: 'Children under 13 wearing life jackets',
      throwable: 'Throwable cushion or ring at hand (16 ft and up)',
      distressSignals: 'Flares or other day and night distress signals',
      extinguisher: 'Fire extinguishers charged, under 12 years old',
      cutOffSwitch: 'Engine cut-off lanyard or fob on the operator',
      soundSignal: 'Horn or whistle',
      navigationLights: 'Navigation lights working',
      registration: 'Registration aboard, numbers displayed',
      ventilation: 'Blower working (enclosed gasoline engine)',
      flameArrestor: 'Flame arrestor clean (gasoline inboard or sterndrive)',
      placards: 'Oil and garbage placards (26 ft and up)',
      radio: 'VHF radio on channel 16',
      anchor: 'Anchor and line',
      bilgePump: 'Bilge pump working, with a bailer as backup',
      firstAid: 'First-aid kit',
      beacon: 'EPIRB or personal locator beacon for offshore',
      floatPlan: 'Float plan left with someone ashore',
      fishingLicense: 'Fishing license',
    },
  },
};
