import { foldWords } from "@antique-show/types";

export const wordSet = (words: string): ReadonlySet<string> => new Set(foldWords(words));

/** Words that never name what a visitor is shopping for, so their absence from the show is no news. */
export const EVERYDAY_WORDS = wordSet(`
  a an the any some all each every both either another other others else more most less least few several many much lot lots bit
  i im ive id ill me my mine we weve our us you u your youve he hes him his she shes her they theyre them their it its this that thats these those there theres here
  someone somebody anyone anybody something anything everything nothing somewhere anywhere one ones thing things stuff
  who whos whose what whats which where wheres when why how whether if as than then so but and or nor also too just only even still really very quite pretty super rather fairly
  am is are was were be been being do does did doing done have has had having can could would will shall should may might must
  no not dont doesnt isnt arent cant wont without except
  at in on of for from to with by about around near nearby nearest closest over under above below into out up off like per between next inside round
  want wants wanted wanna need needs needed look looking looks find finding found search searching seeking hunt hunting after show see seen view browse
  get getting got buy buying purchase pick shop shopping sell sells selling sold sale carry carries stock stocks offer offers deal deals specialise specialize specialises specializes specialising specializing
  recommend recommendation suggest suggestion idea option choice tell know give help list try trying hoping hope wondering think thinking interested prefer love loves adore collect collects collector fan fancy
  go going goes come comes make made take open close bring wear wearing use work works suit match matching fit spend pay afford cost costs run runs expect worth charge
  please pls plz thanks thank thx hi hello hey ok okay yes yeah well hmm um oh maybe perhaps possibly ideally preferably actually instead again though lol tho asap btw guys yall
  gorgeous stunning amazing awesome fabulous wonderful charming stylish chic neat fine rare sturdy comfy comfortable functional working practical reasonable reasonably matching single whole normal regular basic
  good great best better nice lovely beautiful cute cool fun interesting unique unusual special favourite favorite perfect decent proper real genuine authentic original quality statement
  old older antique vintage new used period era style styled type kind sort colour color coloured colored tone toned vibe theme themed inspired ish solid
  big bigger large larger huge small smaller little tiny tall short long wide narrow heavy size sized light dark pale bright deep
  cheap cheaper cheapest inexpensive affordable bargain budget expensive pricey pricier priciest dear dearer price priced pricing range typical typically average usual usually low lower lowest high higher highest end money dollar
  piece item pair set couple collection selection available listed left right now today tomorrow tonight weekend day week year time first second third last early late
  vendor dealer seller booth stall store venue place spot field tent market fair catalogue guide
  gift present birthday christmas home house apartment room wife husband mom mum mother dad father sister brother daughter son friend grandma grandpa partner girlfriend boyfriend men mens women womens lady ladies myself
  feet foot ft inch cm people seats before pre century circa dating
`);

/** Where a piece is to go, or to be worn. */
export const SETTINGS = wordSet(
  "room bedroom kitchen bathroom house home office porch hallway wedding party outfit"
);
