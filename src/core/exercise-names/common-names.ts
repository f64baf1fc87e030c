/** Names only. Which exercise suits whom, and how much of it, is for the person's clinician to say. */
export const COMMON_EXERCISE_NAMES: readonly string[] = [
  // Foot and ankle
  `Ankle pumps, Ankle circles, Ankle alphabet, Ankle dorsiflexion with band,
  Ankle plantarflexion with band, Ankle inversion with band, Ankle eversion with band, Calf raises,
  Single-leg calf raises, Seated calf raises, Bent-knee calf raises, Heel raises, Heel drops,
  Eccentric heel drops, Toe raises, Calf stretch, Soleus stretch, Towel calf stretch,
  Plantar fascia stretch, Towel scrunches, Marble pick-ups, Short foot, Toe spreads, Big toe lifts,
  Foot rolling, Knee to wall, Heel walking, Toe walking, Tibialis raises`,
  // Knee
  `Quad sets, Static quads, Inner range quads, Short arc quads, Long arc quads, Heel slides,
  Wall slides, Heel prop, Prone hangs, Straight leg raises, Seated knee bends, Seated knee extension,
  Terminal knee extension, Patellar mobilisation, Hamstring sets, Hamstring curls, Prone knee bends,
  Nordic curls, Hamstring stretch, Quad stretch, Mini squats, Squats, Wall sits, Wall squats,
  Goblet squats, Split squats, Bulgarian split squats, Single-leg squats, Spanish squats,
  Decline squats, Sit to stand, Step-ups, Step-downs, Lateral step-ups, Lunges, Reverse lunges,
  Side lunges, Walking lunges, Leg press, Single-leg press, Leg extension`,
  // Hip
  `Glute sets, Glute squeezes, Bridges, Single-leg bridges, Hamstring bridges, Hip thrusts, Clams,
  Clamshells, Reverse clams, Side-lying leg raises, Hip abduction, Hip adduction, Hip extension,
  Hip flexion, Hip hitches, Hip hinge, Fire hydrants, Donkey kicks, Crab walks, Monster walks,
  Side steps with band, Ball squeezes, Copenhagen plank, Deadlifts, Romanian deadlifts,
  Single-leg deadlifts, Hip flexor stretch, Piriformis stretch, Figure-four stretch, Glute stretch,
  Groin stretch, IT band stretch, Bent knee fall-outs, Marching`,
  // Back and trunk
  `Pelvic tilts, Pelvic floor squeezes, Abdominal bracing, Knee to chest, Knee rolls, Lumbar rotations,
  Cat-cow, Cat-camel, Child's pose, Prone press-ups, Cobra, Standing back extensions, Bird dog,
  Dead bug, Plank, Side plank, Curl-ups, Superman, Pallof press, Suitcase carry, Farmer's carry,
  Thoracic extension, Thoracic rotation, Open book, Thread the needle, Side bends,
  Sciatic nerve glides, Slump sliders`,
  // Neck and jaw
  `Chin tucks, Chin nods, Neck rotations, Neck side bends, Neck flexion, Neck isometrics,
  Upper trapezius stretch, Levator scapulae stretch, Scalene stretch, Jaw opening`,
  // Shoulder
  `Pendulums, Shoulder shrugs, Shoulder rolls, Shoulder blade squeezes, Scapular retraction,
  Scapular setting, Table slides, Wall walks, Wall angels, Pulleys, Shoulder flexion,
  Shoulder abduction, Shoulder extension, Assisted flexion with stick, External rotation with stick,
  External rotation with band, Internal rotation with band, Side-lying external rotation,
  Isometric external rotation, Isometric internal rotation, Scaption, Lateral raises, Front raises,
  Rows, Band pull-aparts, Face pulls, Lat pull-downs, Prone Y, Prone T, Serratus punches,
  Wall push-ups, Push-ups, Shoulder press, Doorway stretch, Pec stretch, Sleeper stretch,
  Cross-body stretch, Hand behind back stretch`,
  // Elbow, wrist and hand
  `Elbow bends, Biceps curls, Triceps extension, Forearm rotations, Pronation and supination,
  Wrist flexion, Wrist extension, Eccentric wrist extension, Wrist circles, Wrist flexor stretch,
  Wrist extensor stretch, Radial and ulnar deviation, Prayer stretch, Tendon glides, Grip squeezes,
  Putty pinches, Finger spreads, Thumb opposition, Median nerve glides, Ulnar nerve glides,
  Radial nerve glides`,
  // Balance, impact and fitness
  `Single-leg balance, Single-leg stand, Tandem stand, Heel-to-toe walking, Weight shifts, Wobble board,
  Star excursion, Gaze stabilisation, Pogo hops, Single-leg hops, Box jumps, Drop landings, Skipping,
  Walking, Backward walking, Stairs, Run/walk, Jogging, Stationary bike, Cycling, Cross-trainer,
  Rowing machine, Swimming, Pool walking, Deep breathing, Foam rolling, Scar massage`,
].flatMap((group) => group.split(/,\s+/));
