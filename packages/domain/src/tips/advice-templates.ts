import type { Personality } from '../documents/pet';
import type { PatternKind } from './pattern';

/** Each personality's advice for each kind of pattern. Every line names one action. */
export const ADVICE_TEMPLATES: Record<Personality, Record<PatternKind, string>> = {
  kind: {
    risingCategory:
      'Some months just cost more. Shall we ease {category} halfway back, with a limit of {goal}?',
    smallPurchases: 'Little treats matter, so let’s keep most of them and skip just one in four.',
    frequentMerchant:
      'I know you love {name}. If we skip one in four, the others will feel special.',
    weekendSpike:
      'Weekends are for enjoying. Let’s pick one free thing to do together on Saturday.',
    stackedSubscriptions: 'Is there one we hardly use? Pausing {name} for a month would tell us.',
    priceRise: 'That rise wasn’t your choice. Let’s see whether {name} has a cheaper plan for us.',
    limitAtRisk:
      'There’s still time. We can make the {remaining} left in {category} last if we plan it now.',
    limitPassed: 'It happens. Let’s rest {category} until the new month, then start fresh.',
  },
  strict: {
    risingCategory: 'This climb stops here. Set a limit of {goal} on {category} and hold it.',
    smallPurchases: 'Small is not free. Skip one in four. Start tomorrow.',
    frequentMerchant: '{name} has become a routine. Cut one in four.',
    weekendSpike: 'The budget does not take weekends off. Fix an amount on Friday and keep to it.',
    stackedSubscriptions: 'Review the list today. Cancel one. Begin with {name}.',
    priceRise: 'You did not approve this. Ask for the old price, or move {name} to a cheaper plan.',
    limitAtRisk: '{remaining} remains for {category}. Divide it by the weeks left. Spend no more.',
    limitPassed: 'The line is crossed. Nothing more on {category} this month unless you must.',
  },
  intuitive: {
    risingCategory:
      'I feel the tide coming in on {category}. A limit of {goal} would calm the water.',
    smallPurchases: 'So many raindrops make a river. Let one in four pass you by.',
    frequentMerchant: 'Your feet keep finding {name}. One time in four, wander another way.',
    weekendSpike:
      'The wind picks up on Saturdays. Choose an amount on Friday, while the air is still.',
    stackedSubscriptions:
      'One of these has gone quiet, I can sense it. Let {name} drift away for a month.',
    priceRise: 'Something shifted while we slept. My hunch says {name} has a cheaper plan.',
    limitAtRisk:
      'I see clouds at the end of the month. Carry the last {remaining} for {category} slowly.',
    limitPassed: 'The cup has spilled a little. Let {category} rest until the month turns.',
  },
  logical: {
    risingCategory:
      'A limit of {goal} on {category} would reverse half of the increase. I recommend it.',
    smallPurchases:
      'The driver is frequency, not price. Skipping one in four gives the saving shown.',
    frequentMerchant:
      'Skip one in four purchases of {name}. You keep most of the benefit for less.',
    weekendSpike:
      'The pattern is predictable, so it can be planned. Set a weekend amount each Friday.',
    stackedSubscriptions:
      'Run an experiment: cancel {name} for a month and see whether you notice.',
    priceRise: 'Same service, higher price. Compare {name} with a cheaper plan or a competitor.',
    limitAtRisk:
      'The projection can still change. Spread the remaining {remaining} evenly over the days left.',
    limitPassed:
      'Either the spending or the limit is off. Pause {category} now and review it next month.',
  },
  cheerful: {
    risingCategory:
      'Challenge time! Can we bring {category} down to {goal} this month? I bet we can!',
    smallPurchases: 'Skip just one in four and I’ll do a happy dance every time!',
    frequentMerchant: '{name} again? You superfan! Skip one in four and we both win!',
    weekendSpike: 'Weekend adventure idea: one completely free day out! Picnic, anyone?',
    stackedSubscriptions: 'Tidy-up party! Let’s wave goodbye to {name} for a month!',
    priceRise: 'Sneaky! Let’s go hunting for a cheaper plan for {name}!',
    limitAtRisk:
      'We can totally do this! Let’s make {remaining} for {category} reach the finish line!',
    limitPassed:
      'Oops, we zoomed past it! Let’s play a no-spend game on {category} until next month!',
  },
};
