const small =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty';
const tens = 'thirty forty fifty sixty seventy eighty ninety hundred';

const numbers = [
  ...small.split(' ').map((name, index) => `${name} | n The number ${index + 1}`),
  ...tens.split(' ').map((name, index) => `${name} | n The number ${(index + 3) * 10}`),
].join('\n');

/** Words that children learn first, where WordNet leads with an abstract or circular sense. */
export const firstWords = `${numbers}
black | adj Of the darkest colour, like coal or the night sky
white | adj Of the lightest colour, like snow or milk
red | adj Of the colour of blood or a ripe tomato
blue | adj Of the colour of a clear sky
green | adj Of the colour of grass
yellow | adj Of the colour of a lemon
brown | adj Of the colour of wood or chocolate
grey, gray | adj Of the colour between black and white
pink | adj Of a pale red colour
orange | n A round, juicy fruit with a thick peel | adj Of the colour between red and yellow
colour, color | n Red, blue, yellow or another way that things look in light | v To fill in a picture with crayons or paint
coloured, colored | adj Having a colour or colours
ask | v To put a question | v To say that you would like something
away | adv To or in another place
best | adj Better than all the others
better | adj Of a higher quality, or more suitable | adj Well again after being ill
big | adj Large in size | adj Important
buy | v To get something by paying for it
call | v To shout out, or to telephone | v To give a name to
catch | v To take hold of something that is moving | v To get an illness
child | n A young boy or girl | n Someone's son or daughter
cold | adj Having a low temperature; not warm | n An illness that makes you sneeze and cough
come | v To move towards the speaker | v To arrive
cut | v To divide with a knife or scissors | n A small wound in the skin
draw | v To make a picture with a pen or pencil | v To pull | n A game that ends with equal scores
drink | v To swallow a liquid | n A liquid for swallowing, such as water or milk
eat | v To chew and swallow food
fall | v To drop down | n Autumn
far | adv A long way away
find | v To discover something, or to get back what was lost
found | v The past form of "find"; discovered | v To start a school, town or business
get | v To receive or fetch | v To become | v To arrive somewhere
give | v To let someone have something
go | v To move from one place to another | v To leave | n A turn in a game
good | adj Pleasant, or of high quality | adj Kind or well behaved
grow | v To get bigger | v To plant something and look after it
hear | v To take in sounds with your ears
hold | v To have in your hands or arms | v To have room for
hot | adj Having a high temperature | adj Spicy
hurt | v To cause or feel pain
keep | v To have something and not give it away | v To go on doing something
kind | adj Friendly, caring and helpful | n A sort or type
know | v To have something in your mind because you have learned it | v To have met someone before
laugh | v To make the sound that shows something is funny
let | v To allow
light | n Brightness from the sun or a lamp that lets us see | adj Not heavy, or not dark | v To make something start to burn
little | adj Small in size | adj Not much
live | v To be alive | v To have your home somewhere | adj Shown or heard as it happens
long | adj Measuring a lot from end to end | adj Taking a lot of time
make | v To create something or put it together | v To cause something to happen
look | v To turn your eyes towards something | v To seem
man | n A grown-up male person
woman | n A grown-up female person
boy | n A male child
girl | n A female child
new | adj Just made, bought or found | adj Different from the one before
old | adj Having lived or lasted for a long time | adj Of a certain age
open | adj Not shut | v To move a door, lid or cover so that it is not shut
play | v To have fun, or to take part in a game | v To make music on an instrument | n A story acted on a stage
pretty | adj Pleasant to look at | adv Fairly; quite
pull | v To take hold of something and move it towards you
put | v To move something to a place
read | v To look at written words and understand them
right | adj Correct | adj On the side opposite the left | n Something that you are allowed to do or have
round | adj Shaped like a circle or a ball | prep On all sides of | n One stage of a game or contest
saw | v The past form of "see" | n A tool with a toothed blade for cutting
see | v To notice with your eyes | v To understand
show | v To let someone see something | n A performance or a display
sing | v To make music with your voice
sit | v To rest on your bottom, as on a chair
sleep | v To rest with your eyes closed and your mind not awake
small | adj Not large
take | v To get hold of, or to carry away | v To need an amount of time
tell | v To pass on news, a story or an order in words
think | v To use your mind | v To believe or have an opinion
today | n This day | adv At the present time
together | adv With each other
use | v To do a job with something | n The purpose of something
wash | v To clean with water
well | adv In a good way | adj Healthy | n A deep hole dug to reach water
wish | v To want something to happen | n Something that you hope for
work | n A job, or something that takes effort | v To do a job | v To run properly
write | v To make letters or words with a pen, pencil or keyboard
`;
