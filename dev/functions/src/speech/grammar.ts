/** SoundSwallower recognises only sentences of this JSGF grammar, and forces other speech into it. */
export const SPENDING_GRAMMAR = `#JSGF V1.0;
grammar spending;
public <phrase> = ( [ [ i ] ( spent | paid ) ] <amount> <subject> | <item> <amount> ) [ <day> ];
<amount> = <number> [ <tens> ] <currency> | <number> <tens> | <number> cents
  | <number> dollars and <number> cents;
<number> = <digit> | <teen> | <tens> | ( a | <digit> ) hundred [ [ and ] ( <teen> | <tens> ) ];
<digit> = one | two | three | four | five | six | seven | eight | nine;
<teen> = ten | eleven | twelve | thirteen | fourteen | fifteen | sixteen | seventeen | eighteen
  | nineteen;
<tens> = ( twenty | thirty | forty | fifty | sixty | seventy | eighty | ninety ) [ <digit> ];
<currency> = dollars | bucks | euros | pounds;
<subject> = at the <merchant> | ( for | on ) [ a | the ] <item>;
<merchant> = supermarket | grocery store | restaurant | cafe | bar | bakery | pharmacy | dentist
  | doctor | gym | cinema | mall | gas station | hotel;
<item> = groceries | breakfast | lunch | dinner | coffee | pizza | drinks | taxi | bus | train | gas
  | parking | rent | electricity | internet | phone bill | medicine | haircut | clothes | shoes
  | gift | movie | concert | subscription | flight | tuition;
<day> = today | yesterday;
`;
