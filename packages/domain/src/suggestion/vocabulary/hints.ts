import type { Vocabulary } from './vocabulary';

/** Words that decide only when nothing more specific occurs. */
export const HINTS: Vocabulary = {
  groceries: `
    market mart markt food foods produce organic frozen canned pantry fresh farm tin
    stuff-for-dinner essentials provisions deli-meat`,
  dining: `
    tst kitchen eats ate eat snack-bar combo tip chinese thai indian mexican italian japanese
    korean vietnamese greek delivery round treat`,
  transport: `
    car auto automotive motor vehicle bike bicycle motorbike motorcycle ride garage station coach
    underground charging van truck drive driving driver tank oil`,
  housing: `
    apartment flat house room property realty maintenance repair deposit cleaning kitchen-repair
    bathroom toilet window door garden yard`,
  utilities: `
    bill phone mobile cell cellphone power energy wireless telecom trash garbage heat cable top-up
    topup`,
  health: `
    health fitness wellness workout spa salon hair nails dr allergy teeth tooth swim swimming
    appointment pain cold flu cough headache back-pain trainer eye skin`,
  shopping: `
    shopping shop store retail outlet book watch bag ring cap tie table bed plant tool pen pencil
    notebook paper ink tv tablet case present card frame pan pot plate gear nail supplies
    accessories accessory order online-order cup bowl seeds yarn fabric fan boot`,
  fun: `
    fun ticket game show match party club park pool fair event admission play musical gallery
    football soccer baseball basketball hockey tennis beach music album entry entrance band dj
    dancing comic-con sports ski`,
  subscriptions: `membership premium renewal software app hosting domain monthly-plan sub prime`,
  travel: `
    travel trip vacation holiday airport tour getaway inn lodge booking camping air visa abroad
    weekend-away cabin villa`,
  education: `school college university uni academy class training study student library`,
  other: `other fee fine tax insurance laundry shipping`,
};
