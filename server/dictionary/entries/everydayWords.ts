/** Common verbs and describing words that WordNet first takes in an abstract or rare sense. */
export const everydayWords = `
act | v To do something | v To perform in a play or film | n Something that is done
active | adj Moving about and doing things
alright | adj All right
back | n The rear part of a person or thing | adv To the place or time before
bitter | adj Having a sharp taste that is not sweet | adj Angry and hurt
blow | v To push air out of your mouth, or to move as the wind does | n A hard hit
break | v To split into pieces, or to stop working | n A short rest
bury | v To put under the ground
buzz | v To make the humming sound of a bee
capture | v To catch and hold
celebrate | v To do something special for a happy event
charge | v To ask a price | v To rush forward | v To fill a battery with electricity
concentrate | v To give all your attention to something
crush | v To press something so hard that it breaks or loses its shape
cry | v To have tears coming from your eyes | v To shout
curious | adj Wanting to find out about things | adj Strange
dare | v To be brave enough to do something | v To challenge someone
dear | adj Loved; also used to start a letter | adj Costing a lot
deep | adj Going a long way down or in
deliver | v To take something to a person or place
desert | n Very dry land where few plants grow | v To leave someone without help
disturb | v To interrupt or worry someone
double | adj Twice as much, or made of two
drown | v To die under water from not being able to breathe
even | adj Flat, level or equal | adj Able to be divided exactly by two | adv Used to show that something is surprising
excited | adj Very happy and eager
explore | v To travel around a place to find out about it
feed | v To give food to
fit | adj Healthy and strong | v To be the right size
freeze | v To turn to ice, or become very cold | v To stop and keep still
gently | adv In a soft and careful way
grate | v To rub food into small pieces | n A metal frame in a fireplace
hardly | adv Only just; almost not
invite | v To ask someone to come or to join in
jog | v To run slowly
last | adj Coming after all the others | adj Most recent | v To go on for a time
launch | v To send a boat into the water or a rocket into the air | v To start something new
lend | v To let someone use something for a time
lick | v To move your tongue over
lie | v To be or get into a flat position | v To say something that you know is not true
lucky | adj Having or bringing good luck
mean | v To have a meaning, or to intend | adj Unkind or not generous
mow | v To cut grass
odd | adj Strange | adj Not able to be divided exactly by two
poor | adj Having very little money | adj Not good | adj Deserving pity
pop | v To burst with a short, sharp sound | n Modern, popular music
pour | v To make a liquid flow out of a container | v To rain hard
quack | n The sound that a duck makes
rest | v To stop and relax | n The part that is left
rush | v To hurry
same | adj Not different
share | v To let others have or use some of something | n One person's part
sharp | adj Having an edge or point that can cut | adj Sudden, clear or quick
shy | adj Nervous about meeting or talking to people
skip | v To move along with little hops, or to jump over a rope | v To leave something out
slip | v To slide by accident | v To move quickly and quietly
split | v To break or divide into parts
stable | adj Steady and not likely to change | n A building for horses
stiff | adj Not easy to bend or move
still | adj Not moving | adv Even now
stink | v To smell very bad
stole | v The past form of "steal"
sympathetic | adj Kind to someone who is hurt or sad
upset | adj Unhappy or worried | v To make someone unhappy | v To knock over
wake | v To stop sleeping
whistle | v To make a high sound by blowing through your lips | n A small instrument that makes such a sound
wink | v To close and open one eye quickly
`;
