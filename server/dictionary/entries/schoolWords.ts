/** Words often set for spelling, where WordNet's first sense is not the one that is taught. */
export const schoolWords = `
accidentally | adv By mistake; not on purpose
accommodate | v To have or make room for | v To fit in with what someone needs
accompany | v To go somewhere with someone | v To play music while someone sings or plays
according | adv As someone says or something shows; used with "to"
address | n The details of where someone lives, or where to send a message | v To speak to
aggressive | adj Angry and ready to attack or argue
answer | n Something said or written in reply | v To reply | n The solution to a problem
appear | v To come into sight | v To seem
attach | v To join or fasten one thing to another
attached | adj Joined or fastened to something | adj Fond of someone or something
average | adj Ordinary or usual | n The result of adding amounts and dividing by how many there are
awkward | adj Difficult to use or deal with | adj Clumsy or embarrassed
bargain | n Something bought for less than its usual price | n An agreement between two sides
bruise | n A dark mark on the skin after a knock
calendar | n A chart of the days, weeks and months of a year
centre, center | n The middle of something | n A building used for a particular activity
century | n A period of 100 years
certain | adj Sure; having no doubt | adj Particular, but not named
circle | n A perfectly round, flat shape | v To move around something
competition | n A contest that people try to win
conscience | n The feeling inside that tells you what is right and wrong
conscious | adj Awake and aware of what is happening | adj Done on purpose
consider | v To think about carefully | v To have an opinion of
continue | v To keep going, or to start again after a stop
controversy | n A strong disagreement among many people
correspond | v To write letters to each other | v To match
decide | v To make up your mind
describe | v To say what someone or something is like
desperate | adj Ready to try anything because there is little hope | adj Needing or wanting something very much
determined | adj Having firmly made up your mind
develop | v To grow, or to make something bigger or better
disappear | v To go out of sight
earth | n The planet that we live on | n Soil; the ground
embarrass | v To make someone feel shy or ashamed
environment | n The natural world of land, water, air and living things | n Everything around a person, animal or plant
equipment | n The things needed for a job or an activity
exaggerate | v To make something sound bigger, better or worse than it is
experience | n Knowledge or skill gained by doing things | n Something that happens to you
favourite, favorite | adj Liked best of all
foreign | adj From or in another country
forwards | adv Towards the front
fruit | n The part of a plant that holds its seeds and is often good to eat
grammar | n The rules for putting words together in a language
group | n A number of people or things that are together
guarantee | n A promise that something will be done, mended or replaced | v To promise or make certain
guide | n A person or book that shows the way or explains things | v To show the way
heart | n The organ that pumps blood around the body | n The middle of something
height | n How tall or high something is
hindrance | n Something that gets in the way
history | n What happened in the past, and the study of it
identity | n Who someone is, or what something is
immediate | adj Happening straight away | adj Nearest
interrupt | v To break in while someone is speaking or busy
knowledge | n Everything that someone knows and understands
library | n A place where books are kept for people to read or borrow
material | n What something is made from | n Cloth
lightning | n A bright flash of electricity in the sky during a storm
mention | v To speak about something briefly
muscle | n A part of the body that tightens and relaxes to make you move
notice | v To see or become aware of | n A sign that gives information
neighbour, neighbor | n A person who lives next door or nearby
nuisance | n Someone or something that is annoying
occasion | n A time when something happens | n A special event
occasionally | adv Now and then
occupy | v To live in or take up a place | v To keep someone busy
occur | v To happen | v To come into your mind
perhaps | adv Maybe; possibly
parliament | n The group of people who make a country's laws
persuade | v To get someone to agree by giving reasons
possess | v To own or have
possession | n Something that you own
potato | n A round vegetable that grows under the ground
prejudice | n An unfair opinion formed without knowing the facts
pressure | n The force of one thing pressing on another | n A feeling of being pushed to do something
profession | n A job that needs special training
programme, program | n A show on television or radio | n A plan or list of events | n A set of instructions for a computer
promise | v To say that you will certainly do something | n Words that say you will certainly do something
question | n Something that you ask | v To ask about or to doubt
recent | adj Having happened a short time ago
recognise, recognize | v To know someone or something that you have met before
recommend | v To say that something is good or worth doing
regular | adj Happening again and again at even times | adj Usual or normal
reign | v To rule as king or queen | n The time for which a king or queen rules
rhyme | v To end with the same sound as another word | n A short poem with lines that end in the same sound
rhythm | n A regular pattern of beats or sounds
sacrifice | v To give up something that you value for a good reason | n Something given up or offered
secretary | n A person who deals with letters, calls and records in an office
separate | adj Not joined or not together | v To move or keep apart
special | adj Better than or different from the usual | adj Meant for one purpose
straight | adj Without a bend or curve | adv Directly, or at once
suppose | v To think that something is likely
surprise | n Something that you did not expect | v To do something that someone did not expect
stomach | n The part inside the body where food goes when it is eaten | n The belly
symbol | n A sign or picture that stands for something
system | n A set of parts that work together | n An organised way of doing something
thought | n An idea in your mind | v The past form of "think"
variety | n A number of different things | n A particular sort
vegetable | n A plant or part of a plant eaten as food, such as a carrot or a pea
vehicle | n A machine that carries people or things, such as a car or a bus
weight | n How heavy something is | n A heavy object
`;
