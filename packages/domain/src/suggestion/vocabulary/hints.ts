import type { Vocabulary } from './vocabulary';

/** Words that decide only when nothing more specific occurs. */
export const HINTS: Vocabulary = {
  groceries: `
    market mart markt food foods produce organic frozen canned pantry fresh farm tin
    stuff-for-dinner essentials provisions deli-meat household bottled jar carton bunch baking
    cooking seasoning condiment dressing spread dip`,
  dining: `
    tst kitchen eats ate eat snack-bar combo tip chinese thai indian mexican italian japanese
    korean vietnamese greek delivery round treat foodie tasting platter menu dish french spanish
    turkish ethiopian lebanese caribbean vegan vegetarian halal`,
  transport: `
    car auto automotive motor vehicle bike bicycle motorbike motorcycle ride garage station coach
    underground charging van truck drive driving driver tank oil engine steering bumper dent
    mileage parking-lot bridge tunnel expressway pump`,
  housing: `
    apartment flat house room property realty maintenance repair deposit cleaning kitchen-repair
    bathroom toilet window door garden yard home bedroom basement attic ceiling floor wall pipe
    tap shower bathtub lock stairs porch appliance-repair remodel tenant roommate flatmate condo
    building moving`,
  utilities: `
    bill phone mobile cell cellphone power energy wireless telecom trash garbage heat cable top-up
    topup`,
  health: `
    health fitness wellness workout spa salon hair nails dr allergy teeth tooth swim swimming
    appointment pain cold flu cough headache back-pain trainer eye skin knee ankle wrist elbow
    shoulder neck throat nose ear stomach brace splint injury sick illness fever infection rash
    acne migraine treatment screening scan consultation visit refill ointment capsule dose mental
    diet protein weights exercise marathon beauty lashes brows eyebrow`,
  shopping: `
    shopping shop store retail outlet book watch bag ring cap tie table bed plant tool pen pencil
    notebook paper ink tv tablet case present card frame pan pot plate gear nail supplies
    accessories accessory order online-order cup bowl seeds yarn fabric fan boot clearance sale
    merch merchandise fashion wear leather cotton wool denim gizmo device equipment kit furnishing
    homeware kitchenware`,
  fun: `
    fun ticket game show match party club park pool fair event admission play musical gallery
    football soccer baseball basketball hockey tennis beach music album entry entrance band dj
    dancing comic-con sports ski festivities celebration leisure recreation activity attraction
    amusement castle rink slope surf skate dive sailing boat kayak cricket rugby volleyball boxing
    race racing tournament league chess anime orchestra choir craft painting photography song`,
  subscriptions: `
    membership premium renewal software app hosting domain monthly-plan sub prime cloud backup
    license licence plan pro`,
  travel: `
    travel trip vacation holiday airport tour getaway inn lodge booking camping air visa abroad
    weekend-away cabin villa traveling travelling tourist stay overseas itinerary backpacking
    road-trip layover terminal`,
  education: `
    school college university uni academy class training study student library learning learn
    teacher professor campus classroom homework quiz scholarship program curriculum`,
  other: `
    other fee fine tax insurance laundry shipping mail package post bank loan debt interest
    penalty legal lent borrowed`,
};
