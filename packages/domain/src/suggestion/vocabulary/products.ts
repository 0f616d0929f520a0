import type { Vocabulary } from './vocabulary';

/** Goods and services whose category does not depend on where they are bought. */
export const PRODUCTS: Vocabulary = {
  groceries: `
    grocery groceries grocery-shopping grocery-run food-shop food-shopping weekly-shop big-shop
    weekly-shopping lebensmittel toilet-paper toilet-roll loo-roll paper-towel kitchen-roll tissue
    napkin detergent laundry-detergent washing-powder washing-up-liquid dish-soap
    dishwasher-tablet fabric-softener bleach sponge trash-bag garbage-bag bin-bag bin-liner foil
    cling-film plastic-wrap cleaning-supply cleaning-product household-supply diaper nappy wipe
    baby-formula baby-food dog-food cat-food pet-food cat-litter dog-treat kibble coffee-bean
    ground-coffee instant-coffee coffee-pod tea-bag frozen-pizza meal-kit ingredient carrier-bag
    pfand soap shampoo conditioner toothpaste toothbrush deodorant toiletries shower-gel body-wash
    food-for-week food-for-cat food-for-dog veg-box produce-box cotton-bud floss mouthwash
    hand-soap disinfectant dryer-sheet air-freshener paper-plate ziploc cleaning-spray laundry-pod
    laundry-soap washing-liquid`,
  dining: `
    breakfast brunch lunch dinner supper meal meal-deal dining dine-in eating-out eat-out ate-out
    takeaway take-away takeout take-out food-delivery fast-food street-food drive-thru
    drive-through happy-hour room-service buffet catering afternoon-tea brekkie brekky bfast
    lunchtime ate-at eating-at ordered-in ordered-food ordered-takeout bite-to-eat bite potluck
    roast-dinner sunday-roast`,
  transport: `
    taxi cab minicab rideshare ride-share bus subway-fare subway-ticket subway-pass subway-ride
    subway-card metro metrocard tube tram train rail railcard ferry shuttle transit transport
    transportation commute fare travelcard travel-card oyster-card oyster-top-up clipper-card gas
    gasoline petrol diesel fuel unleaded fill-up filled-up refuel refueled refuelled tank-of-gas
    full-tank ev ev-charging ev-charge car-charging supercharger parking parked parking-meter
    car-park toll congestion-charge car-wash oil-change tire tyre brake brake-pad wiper
    wiper-blade motor-oil engine-oil car-battery car-repair car-service car-part car-insurance
    auto-insurance car-payment car-loan car-lease car-tax road-tax car-registration car-inspection
    smog-check mot mechanic towing tow-truck windshield windscreen bike-repair bike-rental
    bike-share scooter tuk-tuk rickshaw speeding-ticket benzin my-oyster oyster-topup opal-card
    myki presto-card navigo season-ticket bus-pass train-ticket light-rail monorail streetcar
    trolley cable-car minibus carpool motorway highway turnpike bridge-toll valet impound
    gassed-up fueled-up fuelled-up topped-up-tank petrol-top-up charged-car washed-car fixed-car
    car-fixed car-serviced car-maintenance car-detailing vehicle-registration drivers-license
    driving-licence license-plate alignment transmission clutch muffler exhaust headlight
    spark-plug coolant antifreeze washer-fluid puncture inner-tube bike-chain bike-service
    bike-tune-up bike-hire e-scooter moped roadside-assistance breakdown-cover traffic-ticket
    ride-home ride-to-work insurance-for-car insurance-for-my-car rent-a-bike rent-a-scooter
    parking-permit fuel-card gas-money bus-money tire-rotation emissions-test jump-start
    airport-taxi limo limousine`,
  housing: `
    rent miete mortgage landlord landlady lease hoa housing property-tax council-tax
    home-insurance house-insurance renters-insurance homeowners-insurance contents-insurance
    security-deposit condo-fee strata plumber plumbing electrician handyman locksmith roofer roof
    gutter boiler furnace hvac home-repair house-repair home-improvement renovation pest-control
    exterminator gardener landscaping lawn lawn-care cleaner house-cleaning housekeeper mover
    moving-company storage-unit sink faucet leak leaking leaky drain toilet-repair water-heater
    ac-repair air-conditioning-repair aircon chimney fence driveway drywall insulation flooring
    carpet-cleaning window-cleaner window-cleaning window-repair painter decorator carpenter
    builder contractor maid cleaning-lady snow-removal mowing yard-work ground-rent
    maintenance-fee apartment-deposit rental-deposit flat-deposit house-payment home-loan dorm
    sublet doorknob door-handle deadbolt doorbell smoke-detector smoke-alarm thermostat radiator
    shower-head garbage-disposal sump-pump septic shingle siding deck patio shed mulch fertilizer
    topsoil grout caulk lumber plywood tile wallpaper termite mold-removal realtor escrow
    closing-cost rent-deposit rates-bill`,
  utilities: `
    utility electric electricity electric-bill power-bill energy-bill light-bill gas-bill
    natural-gas gas-electric gas-electricity water-bill water-rate sewer sewage heating heat-bill
    heating-oil hydro trash-bill trash-pickup trash-collection garbage-bill garbage-collection
    internet broadband wifi wi-fi phone-bill phone-plan phone-credit phone-contract phone-top-up
    cell-bill cell-plan cellphone-bill mobile-bill mobile-plan mobile-data mobile-top-up data-plan
    airtime sim-card landline cable-bill cable-tv tv-licence tv-license strom electrical-bill
    water-sewer water-utility gas-meter gas-utility gas-company propane firewood garbage-pickup
    recycling-bill fiber fibre phone-data phone-recharge mobile-recharge prepaid-phone
    cell-service phone-service cell-phone-bill topped-up-phone topped-up-my-phone esim roaming sim`,
  health: `
    doctor gp dentist dental orthodontist optician optometrist dermatologist pediatrician physio
    physiotherapy physiotherapist chiropractor osteopath acupuncture therapy therapist counseling
    counselling psychologist psychiatrist checkup check-up copay co-pay medical medicine
    medication med prescription rx pill antibiotic antihistamine painkiller aspirin ibuprofen
    paracetamol acetaminophen tylenol advil nurofen claritin nyquil vitamin multivitamin
    supplement protein-powder cough-syrup cough-drop lozenge eye-drop nasal-spray inhaler insulin
    bandage band-aid bandaid plaster first-aid thermometer vaccine vaccination flu-shot flu-jab
    blood-test blood-work lab-test covid-test x-ray xray mri surgery eye-exam eye-test
    contact-lens contacts glasses eyeglasses braces sunscreen sun-cream suncream sunblock tampon
    sanitary-pad condom health-insurance healthcare gym gym-membership gym-class yoga yoga-class
    pilates pilates-class spin-class fitness-class crossfit personal-trainer personal-training
    massage haircut hair-cut barber hairdresser manicure pedicure facial vet veterinarian doc
    doctors-visit specialist cardiologist gynecologist obgyn podiatrist nutritionist dietitian
    midwife nurse ambulance physical-therapy root-canal filling teeth-cleaning hygienist retainer
    mouthguard ultrasound mammogram biopsy stitches hearing-aid crutches ointment antacid laxative
    decongestant cold-medicine flu-medicine pain-relief allergy-tablet melatonin probiotic
    creatine fish-oil birth-control pregnancy-test hand-sanitizer lip-balm epipen reading-glasses
    spectacles zumba barre boxing-class kickboxing workout-class sauna waxing hair-color
    hair-colour hair-done nails-done beard-trim deductible allergy-shot er er-visit a-e
    medical-bill health-check blood-pressure pain-killer cough-medicine throat-spray eye-cream
    hair-appointment spa-day rehab orthotics wheelchair dentures prescription-sunglasses
    blood-pressure-monitor`,
  shopping: `
    clothes clothing apparel outfit shoe sneaker trainers sandal heels slipper flip-flop shirt
    tshirt tee blouse sweater sweatshirt jumper cardigan hoodie jacket coat raincoat blazer suit
    dress skirt jeans pants trousers shorts leggings sock underwear bra pajamas pyjamas swimsuit
    bikini hat scarf glove belt handbag purse wallet backpack suitcase luggage umbrella sunglasses
    jewelry jewellery necklace earring bracelet smartwatch apple-watch macbook makeup make-up
    cosmetic lipstick mascara perfume cologne skincare moisturizer moisturiser lotion razor laptop
    computer monitor keyboard mouse printer printer-ink ipad iphone new-phone smartphone
    phone-case screen-protector charger usb hdmi adapter headphone earphone earbud airpod headset
    speaker camera television new-tv electronics gadget battery light-bulb lightbulb furniture
    sofa couch chair desk coffee-table dining-table bookshelf shelf wardrobe mattress pillow
    blanket duvet bedding bed-sheet towel curtain rug lamp mirror candle vase decor houseplant
    flower bouquet frying-pan saucepan kettle toaster blender microwave air-fryer coffee-maker
    coffee-machine vacuum fridge washing-machine appliance mug water-bottle yoga-mat dumbbell
    helmet tent drill hammer screwdriver screw paint toy lego doll gift gift-card birthday-card
    novel magazine stationery polo-shirt tank-top vest parka fleece windbreaker overalls tights
    stockings lingerie boxers joggers sweatpants tracksuit loafers cleats beanie mittens tote
    tote-bag rucksack briefcase keychain nail-polish eyeliner concealer serum face-cream face-wash
    aftershave hair-dryer straightener kindle e-reader webcam router hard-drive ssd memory-card
    power-bank extension-cord graphics-card controller console smart-tv soundbar projector drone
    tripod dresser nightstand cabinet stool cushion comforter quilt doormat poster picture-frame
    clock basket storage-box hanger cookware cutlery knife skillet tupperware lunchbox thermos
    dishwasher refrigerator dryer freezer oven heater humidifier ironing-board ladder hose shovel
    wrench glue duct-tape sleeping-bag racket skateboard guitar ukulele stroller pram crib
    car-seat teddy plushie action-figure wrapping-paper greeting-card balloon decoration costume
    paperback hardcover comic manga newspaper leash dog-bed birthday-present christmas-present
    wedding-present new-bike second-hand secondhand used-bike envelope new-boots winter-boots
    hiking-boots ankle-boots rain-boots new-top phone-repair screen-repair laptop-repair
    electric-toothbrush toner ink-cartridge stapler scissors marker crayon binder planner journal
    sticker glue-gun sewing-kit wig hairbrush hair-clip comb tweezers scarves knives shelves gown
    tuxedo robe onesie uniform jersey swimwear wetsuit goggles treadmill kettlebell bike-helmet
    bike-lock golf-club fishing-rod binoculars flashlight torch cooler grill-cover lawnmower
    lawn-mower ornament figurine bedsheet pillowcase cutting-board baking-tray rice-cooker
    slow-cooker instant-pot food-processor shaver trimmer fitbit microphone turntable`,
  fun: `
    movie film cinema concert gig theater theatre opera ballet broadway comedy standup stand-up
    festival museum exhibition exhibit zoo aquarium theme-park amusement-park water-park circus
    carnival bowling arcade karaoke golf mini-golf minigolf paintball laser-tag escape-room
    go-kart karting skating skiing ski-pass lift-ticket surfing kayaking climbing bouldering
    trampoline billiards snooker darts bingo casino poker lottery lotto scratch-card nightclub
    clubbing night-out cover-charge videogame video-game board-game gaming puzzle vinyl hobby
    entertainment football-match football-game baseball-game basketball-game hockey-game
    soccer-game football-ticket match-ticket game-ticket show-ticket trivia pub-quiz flick matinee
    screening recital symphony orchestra rave disco planetarium funfair fairground rollercoaster
    haunted-house pottery paint-night wine-tasting axe-throwing archery snowboarding
    paddleboarding canoeing snorkeling scuba horse-riding horseback-riding zipline ziplining
    fishing hiking pickleball padel badminton driving-range green-fee batting-cage soft-play
    playground raffle betting bet scratcher dlc in-app-purchase nba nfl nhl mlb art-supply
    craft-supply jigsaw date-night race-entry fun-run rent-a-movie rent-a-boat boat-rental
    boat-ride pool-hall day-out playdate puppet-show magic-show sporting-event wrestling rodeo`,
  subscriptions: `
    subscription streaming cloud-storage vpn web-hosting domain-name domain-renewal
    software-license game-pass subscribed subscription-renewal auto-renewal antivirus
    password-manager newsletter cloud-backup online-backup music-app dating-app annual-plan
    pro-plan premium-plan family-plan`,
  travel: `
    flight airfare air-fare plane airplane airline-ticket baggage checked-bag bag-fee luggage-fee
    seat-upgrade accommodation lodging hotel-room passport visa-fee travel-visa tourist-visa
    visa-application esta travel-insurance car-rental rental-car car-hire hire-car rented-a-car
    rent-a-car cruise excursion sightseeing guided-tour souvenir campsite campground
    visa-on-arrival e-visa evisa tourist-tax city-tax resort-fee airport-lounge lounge-access
    airport-transfer interrail eurail safari walking-tour boat-tour city-tour bus-tour tour-guide
    guidebook package-holiday flew plane-ticket carry-on extra-bag`,
  education: `
    tuition textbook text-book course lesson tutor tutoring seminar workshop bootcamp
    certification exam exam-fee education school-fee school-supply school-book school-trip
    school-uniform field-trip student-loan enrollment enrolment workbook study-guide preschool
    kindergarten for-school for-class for-college for-uni for-university coursework lecture
    webinar conference diploma degree semester graduation college-application lab-fee toefl ielts
    gre gmat sat-prep test-prep flashcard dictionary calculator driving-test language-class
    spanish-class french-class english-class art-class cooking-class dance-class music-class
    evening-class online-class summer-camp summer-school after-school sat-registration sat-test
    act-test revision-guide lab-kit study-abroad`,
  other: `
    donation donated charity tithe atm atm-fee cash-withdrawal bank-fee overdraft late-fee
    interest-charge annual-fee postage stamp post-office dry-cleaning dry-cleaner laundromat
    launderette babysitter babysitting childcare daycare nanny lawyer notary accountant income-tax
    life-insurance pocket-money cigarette tobacco vape misc miscellaneous church offering
    fundraiser allowance child-support alimony tailor alteration shoe-repair key-cutting photocopy
    printing wire-fee transfer-fee loan-payment library-fine parcel groomer grooming dog-walker
    dog-walking dog-sitter pet-sitter kennel bank-charge service-fee account-fee late-charge
    mailed courier union-dues tax-prep tax-return legal-fee funeral`,
};
