export const MOOD_AND_SETTING_ALIASES = {
  dark: 'disturbing, grim, gritty, unsettling, harrowing, despair, bleak, depressing',
  moving:
    'emotional, sad, heartbreaking, tearjerker, poignant, bittersweet, melancholy, made me cry, tears',
  uplifting: 'inspiring, inspirational, hope, hopeful, heartwarming, feel good, kindness',
  reflective:
    'thought provoking, contemplative, introspective, meditative, profound, quiet, makes you think, made me think',
  quirky: 'whimsical, offbeat, strange, eccentric, bizarre, weird',
  comforting:
    'cosy, cozy, comfort, gentle, lighthearted, light reading, beach reads, cute, fluff, escapism',
  atmospheric: 'lyrical, haunting, moody, dreamlike, evocative',

  'ancient-world':
    'antiquity, ancient history, ancient greece, ancient rome, roman empire, ancient egypt',
  medieval: 'middle ages, knights, crusades, arthurian, dark ages',
  renaissance: 'early modern, tudor, elizabethan, reformation, 16th century, 17th century',
  'eighteenth-century': '1700s, enlightenment, georgian era',
  'nineteenth-century': '1800s, victorian, regency, gilded age, industrial revolution',
  'world-war-1': 'ww1, wwi, world war i, world war one, great war, trenches',
  'world-war-2': 'ww2, wwii, world war ii, world war two, holocaust, nazis, the blitz',
  'cold-war': 'iron curtain, communism, berlin wall, nuclear weapons',

  africa: 'african, african literature, south africa, nigeria, kenya',
  america:
    'american, usa, united states, american literature, american history, americana, southern, american south, california, new england, us history, north america',
  britain:
    'british, england, uk, british literature, english literature, scotland, london, scottish, wales, brit lit',
  'central-europe': 'germany, german, german literature, austria, poland, czech, eastern europe',
  'east-asia': 'asia, asian, china, chinese, chinese literature, korea, vietnam',
  france: 'french, french literature, paris',
  ireland: 'irish, irish literature, dublin',
  italy: 'italian, italian literature, venice, naples',
  japan: 'japanese, japanese literature, tokyo, samurai',
  'latin-america': 'latin american, south america, mexico, brazil, argentina, caribbean',
  'middle-east': 'middle eastern, arab, persia, turkey, israel, palestine, afghanistan',
  russia: 'russian, russian literature, soviet, moscow',
  scandinavia: 'scandinavian, nordic, sweden, norway, denmark, iceland, finland',
  'south-asia': 'india, indian, indian literature, pakistan, bangladesh, sri lanka',
};
