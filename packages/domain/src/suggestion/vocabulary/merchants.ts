import type { Vocabulary } from './vocabulary';

/**
 * Kinds of merchant, and the brands that brands.json lacks: online services, names that are also
 * English words, and the abbreviations that banks print.
 */
export const MERCHANTS: Vocabulary = {
  groceries: `
    supermarket supermarkt supermercado supermarche hypermarket grocer greengrocer grocery-store
    food-store food-market farmers-market mini-market minimart mini-mart corner-shop corner-store
    convenience-store bodega butcher fishmonger liquor-store off-licence bottle-shop walmart
    wal-mart wm-supercenter costco sams-club samsclub bjs tesco sainsbury asda morrisons waitrose
    aldi lidl coop co-op iceland ocado spar kroger safeway publix albertsons wegmans heb h-e-b
    meijer ralphs vons sprouts giant food-lion stop-shop shoprite trader-joe whole-foods
    wholefoods wholefds instacart hellofresh hello-fresh blue-apron gousto amazon-fresh 7-eleven
    7eleven 7-11 seven-eleven lawson familymart loblaws sobeys no-frills woolworths woolies coles
    iga carrefour auchan monoprix rewe edeka kaufland netto penny-markt albert-heijn mercadona
    migros fruit-stand fruit-market fish-market veg-market`,
  dining: `
    restaurant restaurante ristorante restoran cafe caffe cafeteria canteen coffee-shop
    coffeehouse coffee-house roasters bistro brasserie diner eatery deli grill grille steakhouse
    pizzeria trattoria osteria taqueria cantina izakaya tavern pub bar taproom brewery brewing
    bakery backerei patisserie creamery food-truck food-court chippy kopitiam cuisine
    vending-machine starbucks sbux costa pret nero dunkin tim-hortons timmies peets mcdonald mcd
    maccas maccies burger-king wendys kfc popeyes chick-fil-a chickfila chipotle taco-bell dominos
    pizza-hut papa-johns five-guys shake-shack in-n-out panera sweetgreen nandos greggs wagamama
    wetherspoon spoons chilis applebees ihop dennys olive-garden panda-express sonic arbys
    uber-eats ubereats doordash door-dash grubhub postmates seamless deliveroo just-eat justeat
    lieferando wolt foodpanda swiggy zomato barista waiter waitress hawker food-stall food-stand
    noodle-bar juice-bar teahouse tea-house gastropub beer-garden subway`,
  transport: `
    gas-station petrol-station service-station filling-station tankstelle auto-repair auto-parts
    uber lyft bolt grab-ride ola didi cabify freenow lime citi-bike citibike zipcar tfl mta bart
    cta mbta wmata septa caltrain njt nj-transit lirr amtrak greyhound flixbus megabus trainline
    national-express railway deutsche-bahn db-vertrieb bvg sncf ratp renfe trenitalia suica
    e-zpass ezpass ez-pass fastrak sunpass parkmobile paybyphone ringgo spothero chargepoint shell
    bp esso exxon exxonmobil mobil chevron texaco sunoco arco valero citgo speedway marathon-petro
    aral totalenergies petronas petroleum autozone jiffy-lube halfords dmv dvla geico`,
  housing: `property-management apartments lettings letting-agent home-depot lowes b-q wickes`,
  utilities: `
    power-company water-company comcast xfinity verizon vzwrlss at-t att t-mobile tmobile spectrum
    cox-comm centurylink mint-mobile vodafone o2 ee giffgaff bt virgin-media talktalk telekom
    telstra optus rogers telus pg-e pge con-ed coned con-edison duke-energy national-grid
    british-gas octopus-energy edf e-on eon ovo thames-water stadtwerke vattenfall`,
  health: `
    pharmacy pharmacie farmacia apotheke chemist drugstore drug-store hospital clinic urgent-care
    emergency-room barbershop barber-shop hair-salon nail-salon cvs walgreens rite-aid
    boots-pharmacy boots-uk at-boots from-boots superdrug specsavers labcorp quest-diagnostics
    kaiser planet-fitness puregym equinox classpass ymca`,
  shopping: `
    mall boutique department-store thrift-store charity-shop hardware hardware-store bookstore
    bookshop florist pet-store ikea wayfair etsy shein asos zalando vinted zara h-m uniqlo gap
    primark old-navy nike adidas puma lululemon macys nordstrom kohls tj-maxx tjmaxx tk-maxx
    marshalls ross sephora ulta best-buy bestbuy apple-store currys john-lewis decathlon rei
    staples barnes-noble waterstones petco petsmart chewy michaels`,
  fun: `
    stadium arena amc regal cinemark odeon vue cineworld imax kino fandango ticketmaster stubhub
    eventbrite live-nation steam steamgames steampowered playstation psn xbox nintendo epic-games
    roblox fortnite gamestop disneyland disney-world six-flags legoland topgolf`,
  subscriptions: `
    netflix spotify hulu disney disney-plus disneyplus hbo hbo-max paramount peacock crunchyroll
    youtube twitch audible kindle-unlimited amazon-prime amzn-prime prime-video prime-membership
    apple-music apple-tv apple-one apple-com-bill itunes icloud google-one google-storage
    google-play google-workspace dropbox onedrive microsoft-365 office-365 adobe photoshop canva
    figma notion slack zoom github openai chatgpt patreon substack deezer tidal pandora siriusxm
    now-tv dazn espn nytimes new-york-times wsj economist 1password nordvpn strava headspace
    tinder bumble linkedin playstation-plus ps-plus xbox-live aws amazon-web-services`,
  travel: `
    hotel motel hostel resort guesthouse bed-breakfast bnb airline airways air-lines travel-agent
    travel-agency duty-free airbnb vrbo booking-com expedia agoda hotels-com priceline marriott
    hilton hyatt sheraton ibis premier-inn travelodge holiday-inn ryanair easyjet wizz jetblue
    southwest delta lufthansa klm emirates qantas air-france air-canada eurostar hertz avis sixt
    europcar ryokan riad chalet homestay`,
  education: `udemy coursera edx skillshare masterclass duolingo babbel chegg pearson kumon`,
  other: `usps fedex ups dhl royal-mail western-union red-cross gofundme irs hmrc`,
};

export const GENERAL_RETAILERS: Vocabulary = {
  shopping: `amazon amzn target ebay aliexpress temu kmart argos dollar-tree dollar-general
    dollar-store poundland daiso m-s marks-spencer`,
};
