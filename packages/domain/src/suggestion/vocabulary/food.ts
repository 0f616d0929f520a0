import type { Vocabulary } from './vocabulary';

/** Food and drink under the category it has when no place is named, with till abbreviations. */
export const FOOD_AND_DRINK: Vocabulary = {
  groceries: `
    fruit apple banana bnna orange pear peach plum grape grapefruit berry strawberry blueberry
    raspberry blackberry cranberry cherry melon watermelon pineapple mango mangoes kiwi lemon
    limes avocado apricot nectarine clementine mandarin satsuma fig raisin coconut vegetable veg
    veggie greens tomato potato onion garlic ginger carrot broccoli cauliflower cabbage lettuce
    romaine spinach kale cucumber celery pepper chilli mushroom zucchini courgette eggplant
    aubergine asparagus leek pea bean lentil chickpea corn pumpkin squash beet radish olive herb
    basil parsley cilantro coriander milk mlk oat-milk dairy egg butter margarine cheese chs
    cheddar mozzarella parmesan feta brie yogurt yoghurt yog cream creamer bread loaf baguette
    sourdough bun tortilla pita flour sugar salt spice yeast baking-soda baking-powder rice pasta
    spaghetti penne macaroni couscous quinoa oat oatmeal cereal granola granola-bar protein-bar
    muesli honey jam jelly syrup peanut-butter nutella olive-oil cooking-oil vegetable-oil
    sunflower-oil vinegar ketchup mustard mayo mayonnaise sauce salsa pesto hummus pickle broth
    meat beef ground-beef mince pork lamb chicken chkn chicken-breast turkey ham bacon sausage
    salami fish salmon tuna cod shrimp prawn seafood tofu nut almond peanut cashew walnut snack
    crisps chips cracker biscuit cookie pretzel chocolate chocolate-bar choc candy candy-bar
    sweets gum water juice oj soda cola coke pepsi sprite energy-drink red-bull wine
    bottle-of-wine six-pack whiskey whisky vodka gin rum liquor booze alcohol milch brot broetchen
    brotchen kaese kase eier wurst obst gemuese gemuse joghurt sahne quark kartoffeln tomaten
    bananen apfel zwiebeln nudeln mehl zucker wasser saft schinken artichoke arugula rocket
    parsnip turnip yam sweetcorn sprout scallion shallot papaya pomegranate tangerine cantaloupe
    plantain prune kimchi sauerkraut gouda ricotta halloumi paneer kefir buttermilk lard ghee
    cinnamon paprika cumin oregano vanilla cocoa cornflakes cheerios oreo doritos pringles
    snickers kitkat haribo jerky trail-mix pistachio hazelnut sardine mackerel tilapia
    crab mussel duck veal chorizo pepperoni prosciutto meatball crumpet seltzer tonic kombucha
    gatorade prosecco champagne tequila bourbon`,
  dining: `
    coffee kaffee latte cappuccino espresso americano macchiato mocha cortado flat-white cold-brew
    frappuccino frappe tea chai matcha boba bubble-tea hot-chocolate smoothie milkshake shake
    lemonade drink beer pint lager ale ipa cider cocktail margarita mojito martini sangria
    glass-of-wine glasses-of-wine pizza burger cheeseburger hamburger fries fish-chips
    fried-chicken wings nugget hot-dog hotdog sandwich sarnie panini wrap sausage-roll taco
    burrito quesadilla nachos enchilada fajita kebab doner shawarma gyro falafel sushi sashimi
    ramen udon pho noodle pad-thai fried-rice dumpling dim-sum bao bento poke teriyaki tempura
    curry biryani tikka naan samosa tapas paella risotto lasagna carbonara steak ribs brisket bbq
    barbecue soup salad appetizer starter entree dessert pancake waffle crepe omelet omelette
    toast bagel croissant pastry muffin donut doughnut scone brownie cake cupcake cheesecake pie
    ice-cream icecream gelato frozen-yogurt froyo churro acai lobster oyster cuppa iced-coffee
    iced-tea slushie slurpee lassi horchata mimosa spritz negroni shot sake soju guinness nightcap
    banh-mi pierogi kimbap bibimbap bulgogi tteokbokki hot-pot hotpot chow-mein lo-mein
    spring-roll gyoza katsu yakitori takoyaki onigiri donburi soba laksa satay nasi-goreng
    nasi-lemak tom-yum dosa idli thali chaat momo tandoori korma empanada arepa tamale pupusa
    torta ceviche souvlaki moussaka mezze schnitzel bratwurst currywurst fondue poutine gnocchi
    ravioli calzone slice footlong hoagie toastie blt grilled-cheese mac-cheese cheesesteak slider
    corn-dog big-mac whopper happy-meal onion-ring chowder gumbo pasty quiche danish cinnamon-roll
    eclair macaron tiramisu sundae sorbet cannoli baklava gin-tonic rum-coke vodka-soda g-t`,
  fun: 'popcorn',
};
