import { COMMON_EXERCISE_NAMES } from '@/core/exercise-names';
import { tokensOf } from './text/tokens';
import { wordSet } from './text/word-set';

const EXERCISE_WORDS =
  wordSet(`abduction adduction airplane alphabet angel balance bend bike bound bridge bridging
  burpee carry circle clam clamshell climb climber cobra crawl crunch curl cycle cycling deadlift deviation dip
  dorsiflexion drill drop elliptical eversion extension flexion floss flossing fly flye glide grip hang hike hinge
  hitch hop hopping hydrotherapy inversion iso isometric jog jogging jump kegel kick kickback landing lift lunge march
  marching massage mob mobilisation mobilization nod nordic opposition pendular pendulum pilates pinch plank
  plantarflexion pogo pose press pronation prop protraction pull pulldown pulley pullup pump punch push pushup raise
  reach retraction roll rollout rotation row rowing run running scaption scrunch setting shrug shuffle situp skater
  skip skipping slide slider sprint squat squeeze stance stepup stretch supination swim swimming swing tap thrust tilt
  treadmill tuck turn twist walk walking yoga ups downs slr saq laq irq tke rdl sts sls sldl rfess aarom arom prom er ir
  deadbug birddog`);

/** "Lunges" and "stretches" as "lunge" and "stretch". */
function singularsOf(word: string): string[] {
  return [word, word.replace(/s$/, ''), word.replace(/es$/, ''), word.replace(/ies$/, 'y')];
}

export function isExerciseWord(key: string): boolean {
  return singularsOf(key).some((word) => EXERCISE_WORDS.has(word));
}

/** The form in which names are compared: "Step-ups" and "step up" are one. */
export function nameKey(name: string): string {
  return stemsOf(tokensOf(name).map(({ key }) => key)).join('');
}

function stemsOf(keys: readonly string[]): string[] {
  return keys
    .filter((key) => !/^[-/,.()'"]$/.test(key))
    .map((key) => (key === 'setting' ? 'set' : key.replace(/(ch|sh|ss)es$/, '$1').replace(/([^s])s$/, '$1')));
}

const COMMON_NAMES = new Set(COMMON_EXERCISE_NAMES.map(nameKey));
const LONGEST_NAME = 4;

/** How many words at the start of the list are a name from the common list. */
export function commonNameLength(keys: readonly string[]): number {
  const stems = stemsOf(keys.slice(0, LONGEST_NAME * 2)).slice(0, LONGEST_NAME);
  return stems.findLastIndex((_, index) => COMMON_NAMES.has(stems.slice(0, index + 1).join(''))) + 1;
}

export function namesAnExercise(keys: readonly string[]): boolean {
  return keys.some((key, index) => isExerciseWord(key) || commonNameLength(keys.slice(index, index + 8)) > 0);
}

/** Words that carry nothing once the numbers beside them are read. */
export const FILLER =
  wordSet(`a an the and then also for of to with w at on in x do doing done does perform performed
  complete completed repeat please pls try aim start this it that be should need needs you youll can each ones about
  approx approximately around least per total exercise now just only is are will set rep times hold frequency freq dose
  dosage duration load weight resistance side day how often many when i id we want would like ideally going keep
  continue make sure remember session all these them those both everything exercises following below above every
  one out carry go through routine rest has have been`);

/** What comes before a name in a message: "Can you also try the…". */
export const LEAD_IN =
  wordSet(`a an the some your and then also plus now next finally lastly first firstly so ok okay
  but please pls do doing try trying perform complete start starting begin continue keep going carry on with to i id
  ill we well lets want would like you youll can could should need needs just for today this week from focus work
  practise practice remember dont forget finish followed by as of in at home still more aim go discussed agreed`);

export function isFillerWord(key: string): boolean {
  return FILLER.has(key) || LEAD_IN.has(key);
}

export const ADD_VERBS = wordSet('add adding introduce include new');
export const END_VERBS = wordSet('drop stop discontinue ditch remove scrap cease lose bin cut leave dc');
export const UPDATE_VERBS = wordSet('take increase bump reduce decrease progress change up move put bring');
export const SWAP_VERBS = wordSet('swap replace switch');

export const INSTRUCTION_VERBS =
  wordSet(`lie lay lying sit stand kneel keep keeping place put bend straighten lift
  raise lower slide push pull press squeeze tighten tense relax return bring move turn rotate roll lean reach hold
  let allow make use using feel breathe point step take rest loop wrap tie attach anchor position begin start stay
  maintain ensure try focus control pause go come get face cross clasp grasp grip tuck draw drop rise swing shift
  stretch extend flex engage brace imagine look open close touch support release switch swap alternate tilt arch
  round hinge drive land walk balance hang hook secure pinch spread curl circle trace pump repeat think watch add
  slowly gently carefully slow with while whilst on in from as once`);

/** A name never holds one of these; a sentence usually does. */
export const SENTENCE_WORDS =
  wordSet(`i im id ill ive we weve you youre youll youve he she they is are was were be been
  will would should could may might must has have had it its this that these those my me our there here heres what
  which who how hope good great nice well really very lovely glad sorry stays looks feels helps`);

/** "Do all of these…" speaks of several exercises. */
const GROUP_WORDS = wordSet(`all these them those both everything exercises stretches following below above
  routine program programme circuit hep`);

export function speaksOfSeveral(keys: readonly string[]): boolean {
  const saysEach = (key: string, index: number): boolean =>
    /^(each|every)$/.test(key) && /^(exercise|stretch|of|one)$/.test(keys[index + 1] ?? '');
  return keys.some((key, index) => GROUP_WORDS.has(key) || saysEach(key, index));
}

/** A sentence with one of these says what to expect or when to stop. */
export const SYMPTOM_WORDS = wordSet(
  'pain painful sore soreness ache discomfort swelling dizzy dizziness numbness',
);

/** A name made only of these heads a section. */
export const SECTION_WORDS = wordSet(`exercise exercises program programme plan routine hep home gym rehab
  rehabilitation physio physiotherapy strength strengthening stretches stretching mobility flexibility balance core
  cardio conditioning stability warm warmup cool cooldown up down phase stage level part block session circuit day week
  range of motion movement rom and your my the new updated early late advanced beginner upper lower body limb back neck
  shoulder elbow wrist hand hip knee ankle foot leg arm post pre op a b c main extra optional activation work bed
  chair seated standing sitting lying floor pool in at for plyometrics plyos drills isometrics activity`);

/** A word that a heading may hold and still say nothing but its dose or frequency. */
export function isHeadingWord(key: string): boolean {
  return isFillerWord(key) || SECTION_WORDS.has(key) || GROUP_WORDS.has(key) || !/[a-z]|\d\d/.test(key);
}

/** Each opens a line that explains the exercise above it. */
export const NOTE_LABELS =
  wordSet(`setup set movement tip tips note notes nb instructions instruction description
  cue cues position starting start action technique purpose goal aim equipment caution warning precautions important
  progression comments comment how why preparation execution dosage dose`);

const MEDICINE_WORDS =
  wordSet(`mg mcg µg ml iu tablet tablets tab tabs capsule capsules caps pill pills medication
  medications medicine medicines meds painkiller painkillers analgesia analgesics antibiotics nsaid nsaids injection
  injections inject gel cream patch ointment puffs vitamin supplement supplements paracetamol acetaminophen tylenol
  panadol advil motrin aleve nurofen voltaren voltarol aspirin codeine codamol tramadol morphine oramorph endone norco
  percocet vicodin celebrex mobic lyrica clexane lovenox eliquis xarelto zapain senna laxative insulin calcium
  magnesium panadeine targin palexia tapentadol flexeril po`);
const MEDICINE_ENDING =
  /(?:profen|proxen|fenac|coxib|oxicam|codone|codeine|pentin|gabalin|triptyline|azepam|prazole|parin|xaban|cillin|mycin|isolone|isone|zaprine|carbamol|clofen|oxetine|trexate)$/;

export function isMedicineWord(key: string, next: string): boolean {
  return (MEDICINE_WORDS.has(key) && next !== 'ball') || MEDICINE_ENDING.test(key);
}

export const ADMIN_WORDS =
  wordSet(`appointment appointments appt review reviewed followup visit call phone tel
  telephone fax email contact clinic hospital department dept centre center reception parking page dob date dated
  patient therapist physiotherapist clinician prepared created printed issued copyright © access code login website
  nhs ward ref mrn invoice booked book questions opening closed diagnosis surgeon consultant`);

export const GREETINGS = wordSet(
  'hi hello hey hiya dear thanks thank cheers regards sincerely wishes luck bye kind best many',
);

/** Care that is no exercise, though it may come with a time and a frequency. */
export const OTHER_CARE =
  wordSet(`ice icing heat hot cold wear apply elevate elevation sling brace boot splint
  crutches tens sleep drink eat compression stockings dressing wound tape shower`);

/** Each opens a task that has a frequency of its own: "log your pain every day". */
export const CHORE_VERBS = wordSet(`log record write rate score weigh measure check inspect monitor fill
  email text message ring call phone attend clean wash`);
export const CHORE_TOPICS = wordSet('diary journal chart questionnaire class wound dressing temperature');

/** An exercise with one of these in its name is held still, so its time is a hold. */
export const HELD_STILL =
  wordSet(`stretch stretches plank planks hold sit sits balance stand stands stance standing
  isometric isometrics iso pose squeeze squeezes setting bridge bridges sls squat squats tuck tucks contraction
  hug hugs hang chest`);
