import type { Vocabulary } from './vocabulary';

/** Goods and services whose category does not depend on where they are bought. */
export const PRODUCTS: Vocabulary = {
  groceries: `
    grocery groceries grocery-shopping grocery-run food-shop food-shopping weekly-shop big-shop
    weekly-shopping lebensmittel toilet-paper toilet-roll loo-roll paper-towel kitchen-roll tissue
    napkin detergent laundry-detergent washing-powder washing-up-liquid dish-soap dishwasher-tablet
    fabric-softener bleach sponge trash-bag garbage-bag bin-bag bin-liner foil cling-film
    plastic-wrap cleaning-supply cleaning-product household-supply diaper nappy wipe baby-formula
    baby-food dog-food cat-food pet-food cat-litter dog-treat kibble coffee-bean ground-coffee
    instant-coffee coffee-pod tea-bag frozen-pizza meal-kit ingredient carrier-bag pfand soap
    shampoo conditioner toothpaste toothbrush deodorant toiletries shower-gel body-wash`,
  dining: `
    breakfast brunch lunch dinner supper meal meal-deal dining dine-in eating-out eat-out ate-out
    takeaway take-away takeout take-out food-delivery fast-food street-food drive-thru drive-through
    happy-hour room-service buffet catering afternoon-tea`,
  transport: `
    taxi cab minicab rideshare ride-share bus subway-fare subway-ticket subway-pass subway-ride
    subway-card metro metrocard tube tram train rail railcard ferry shuttle transit transport
    transportation commute fare travelcard travel-card oyster-card oyster-top-up clipper-card gas
    gasoline petrol diesel fuel unleaded fill-up filled-up refuel refueled refuelled tank-of-gas
    full-tank ev-charging ev-charge car-charging supercharger parking parked parking-meter car-park
    toll congestion-charge car-wash oil-change tire tyre brake brake-pad wiper wiper-blade motor-oil
    engine-oil car-battery car-repair car-service car-part car-insurance auto-insurance car-payment
    car-loan car-lease car-tax road-tax car-registration car-inspection smog-check mot mechanic
    towing tow-truck windshield windscreen bike-repair bike-rental bike-share scooter tuk-tuk
    rickshaw speeding-ticket benzin`,
  housing: `
    rent miete mortgage landlord landlady lease hoa housing property-tax council-tax home-insurance
    house-insurance renters-insurance homeowners-insurance contents-insurance security-deposit
    condo-fee strata plumber plumbing electrician handyman locksmith roofer
    roof gutter boiler furnace hvac home-repair house-repair home-improvement renovation
    pest-control exterminator gardener landscaping lawn lawn-care cleaner house-cleaning
    housekeeper mover moving-company storage-unit`,
  utilities: `
    utility electric electricity electric-bill power-bill energy-bill light-bill gas-bill
    natural-gas gas-electric gas-electricity water-bill water-rate sewer sewage heating heat-bill
    heating-oil hydro trash-bill trash-pickup trash-collection garbage-bill garbage-collection
    internet broadband wifi wi-fi phone-bill phone-plan phone-credit phone-contract phone-top-up
    cell-bill cell-plan cellphone-bill mobile-bill mobile-plan mobile-data mobile-top-up data-plan
    airtime sim-card landline cable-bill cable-tv tv-licence tv-license strom`,
  health: `
    doctor gp dentist dental orthodontist optician optometrist dermatologist pediatrician physio
    physiotherapy physiotherapist chiropractor osteopath acupuncture therapy therapist counseling
    counselling psychologist psychiatrist checkup check-up copay co-pay medical medicine medication
    med prescription rx pill antibiotic antihistamine painkiller aspirin ibuprofen paracetamol
    acetaminophen tylenol advil nurofen claritin nyquil vitamin multivitamin supplement
    protein-powder cough-syrup cough-drop lozenge eye-drop nasal-spray inhaler insulin bandage
    band-aid bandaid plaster first-aid thermometer vaccine vaccination flu-shot flu-jab blood-test
    blood-work lab-test covid-test x-ray xray mri surgery eye-exam eye-test contact-lens contacts
    glasses eyeglasses braces sunscreen sun-cream suncream sunblock tampon sanitary-pad condom
    health-insurance healthcare gym gym-membership gym-class yoga yoga-class pilates pilates-class
    spin-class fitness-class crossfit personal-trainer personal-training massage haircut hair-cut
    barber hairdresser manicure pedicure facial vet veterinarian`,
  shopping: `
    clothes clothing apparel outfit shoe sneaker trainers boot sandal heels slipper flip-flop shirt
    tshirt tee blouse sweater sweatshirt jumper cardigan hoodie jacket coat raincoat blazer suit
    dress skirt jeans pants trousers shorts leggings sock underwear bra pajamas pyjamas swimsuit
    bikini hat scarf glove belt handbag purse wallet backpack suitcase luggage umbrella sunglasses
    jewelry jewellery necklace earring bracelet smartwatch apple-watch macbook makeup make-up cosmetic lipstick mascara
    perfume cologne skincare moisturizer moisturiser lotion razor laptop computer monitor keyboard
    mouse printer printer-ink ipad iphone new-phone smartphone phone-case screen-protector charger
    usb hdmi adapter headphone earphone earbud airpod headset speaker camera television new-tv
    electronics gadget battery light-bulb lightbulb furniture sofa couch chair desk coffee-table
    dining-table bookshelf shelf wardrobe mattress pillow blanket duvet bedding bed-sheet towel
    curtain rug lamp mirror candle vase decor houseplant flower bouquet frying-pan saucepan kettle
    toaster blender microwave air-fryer coffee-maker coffee-machine vacuum fridge washing-machine
    appliance mug water-bottle yoga-mat dumbbell helmet tent drill hammer screwdriver screw paint
    toy lego doll gift gift-card birthday-card novel magazine stationery`,
  fun: `
    movie film cinema concert gig theater theatre opera ballet broadway comedy standup stand-up
    festival museum exhibition exhibit zoo aquarium theme-park amusement-park water-park circus
    carnival bowling arcade karaoke golf mini-golf minigolf paintball laser-tag escape-room
    go-kart karting skating skiing ski-pass lift-ticket surfing kayaking climbing bouldering
    trampoline billiards snooker darts bingo casino poker lottery lotto scratch-card nightclub
    clubbing night-out cover-charge videogame video-game board-game gaming puzzle vinyl hobby
    entertainment football-match football-game baseball-game basketball-game hockey-game
    soccer-game football-ticket match-ticket game-ticket show-ticket trivia pub-quiz`,
  subscriptions: `
    subscription streaming cloud-storage vpn web-hosting domain-name domain-renewal
    software-license game-pass`,
  travel: `
    flight airfare air-fare plane airplane airline-ticket baggage checked-bag bag-fee luggage-fee
    seat-upgrade accommodation lodging hotel-room passport visa-fee travel-visa tourist-visa
    visa-application esta travel-insurance car-rental rental-car car-hire hire-car rented-a-car
    rent-a-car cruise excursion sightseeing guided-tour souvenir campsite campground`,
  education: `
    tuition textbook text-book course lesson tutor tutoring seminar workshop bootcamp
    certification exam exam-fee education school-fee school-supply school-book school-trip
    school-uniform field-trip student-loan enrollment enrolment workbook study-guide preschool
    kindergarten`,
  other: `
    donation donated charity tithe atm atm-fee cash-withdrawal bank-fee overdraft late-fee
    interest-charge annual-fee postage stamp post-office dry-cleaning dry-cleaner laundromat
    launderette babysitter babysitting childcare daycare nanny lawyer notary accountant income-tax
    life-insurance pocket-money cigarette tobacco vape misc miscellaneous`,
};

/** Words that decide only when nothing more specific occurs. */
export const HINTS: Vocabulary = {
  groceries: `market mart markt food foods produce organic frozen canned pantry fresh farm tin`,
  dining: `tst kitchen eats ate eat snack-bar combo tip chinese thai indian mexican
    italian japanese korean vietnamese greek delivery`,
  transport: `car auto automotive motor vehicle bike bicycle motorbike motorcycle ride garage tank
    station coach underground oil charging`,
  housing: `apartment flat house room property realty maintenance repair deposit cleaning`,
  utilities: `bill phone mobile cell cellphone power energy wireless telecom trash garbage heat cable`,
  health: `health fitness wellness workout spa salon hair nails dr allergy teeth tooth swim swimming`,
  shopping: `shopping shop store retail outlet book watch bag ring cap tie table bed plant tool pen
    pencil notebook paper ink tv tablet case present card frame pan pot plate gear nail`,
  fun: `fun ticket game show match party club park pool fair event admission play musical gallery
    football soccer baseball basketball hockey tennis beach music album`,
  subscriptions: `membership premium renewal software app hosting domain monthly-plan sub prime`,
  travel: `travel trip vacation holiday airport tour getaway inn lodge booking camping air`,
  education: `school college university uni academy class training study student library`,
  other: `other fee fine tax insurance laundry shipping`,
};
