/** Common nouns that WordNet first takes in a technical, dated or American sense ("plant" as a factory). */
export const everydayNouns = `
arrow | n A pointed stick shot from a bow | n A sign that points the way
badger | n A burrowing animal with a black and white face | v To keep pestering someone
ball | n A round object used in games | n A grand party with dancing
band | n A group of people who play music together | n A strip or loop of material
bank | n A business that looks after people's money | n The land along the side of a river
bar | n A long piece of something hard | n A counter where drinks are served
barrel | n A large round container with flat ends
bat | n A stick for hitting the ball in a game | n A small, furry animal that flies at night
battery | n Something that stores electricity to make a device work
bear | n A large, heavy wild animal with thick fur | v To carry, or to put up with
beaver | n A furry animal with a flat tail that builds dams
belt | n A strip worn around the waist
bill | n A note of how much money is owed | n A bird's beak
biscuit | n A small, flat, crisp cake | n In America, a soft bread roll
board | n A flat piece of wood or other stiff material | v To get on a ship, train or plane
branch | n A part of a tree that grows out from the trunk
brush | n A tool with bristles for cleaning, painting or tidying hair | v To use a brush
builder | n A person who builds houses or other things
bunk | n A narrow bed, often one above another
bunny | n A rabbit
cake | n A sweet food baked from flour, eggs, butter and sugar
case | n A container | n An example of something | n A crime or problem being looked into
castle | n A large, strong building made to keep out attackers
cat | n A small, furry animal with whiskers, often kept as a pet
cell | n One of the tiny parts that living things are made of | n A small room in a prison
chain | n A row of metal rings joined together
cherry | n A small, round, red fruit with a stone
chicken | n A farm bird kept for its eggs and meat
chip | n A thin piece of fried potato | n A small piece broken off something
church | n A building where Christians worship
cinema | n A place where people go to watch films
class | n A group of pupils who are taught together | n A group of things of the same kind
clown | n A performer who dresses up and makes people laugh
club | n A group of people who meet to share an interest | n A heavy stick
college | n A place where people study after leaving school
coral | n A hard material made by tiny sea animals
core | n The middle part of something
cream | n The thick, fatty part of milk | n A soft mixture for rubbing into the skin
dad, daddy, papa, pa | n Father
dog | n An animal that barks, often kept as a pet
egg | n An oval object laid by a bird, fish, insect or reptile, in which its young grows
energy | n The strength to do things | n The power that makes things move, heat up or work
fig | n A soft, sweet fruit full of tiny seeds
fin | n A thin, flat part that a fish uses to swim
flight | n A journey through the air | n A set of stairs
football | n A game in which two teams try to score with a ball | n The ball used in that game
form | n A kind or shape of something | n A paper with spaces to fill in | v To make or take shape
fraction | n A part of a whole, such as a half or a quarter
frame | n A border or structure that holds something
gang | n A group of people who go around together
goal | n A point scored in a game such as football | n Something that you aim to do
gold | n A precious yellow metal | adj Of the colour of that metal
guy | n A man
hand | n The part of the body at the end of the arm | v To pass something to someone
hog | n A pig | v To take more than your share
home | n The place where you live
hook | n A curved piece of metal or plastic for hanging or catching things
horn | n A hard, pointed part on an animal's head | n An instrument or device that makes a loud sound
hut | n A small, simple building
jumper | n A warm, knitted top | n A person or animal that jumps
jungle | n A thick forest in a hot country
kite | n A light toy that flies in the wind on a long string | n A bird of prey with a forked tail
letter | n One of the signs used to write words | n A written message sent to someone
list | n A number of words or things written one after another
lorry | n A large vehicle for carrying goods by road
match | n A game between two players or teams | n A small stick for making a flame | v To be alike or go well together
mate | n A friend | n One of a pair of animals
miller | n A person who grinds grain into flour
model | n A small copy of something | n A good example to follow
mole | n A small, furry animal that digs tunnels | n A small dark spot on the skin
mouse | n A small, furry animal with a long tail | n A device moved by hand to control a computer
mum, mom, mommy, mama, ma | n Mother
mummy | n Mother | n A dead body preserved and wrapped in cloth, as in ancient Egypt
nail | n The hard part at the end of a finger or toe | n A thin, pointed piece of metal that is hammered in
nanny | n A person paid to look after children | n A female goat
nature | n Plants, animals and everything else not made by people | n What someone or something is like
needle | n A thin, pointed tool for sewing | n The thin leaf of a pine tree
net | n Material made of threads knotted with holes between them
note | n A short written message | n A single sound in music | v To notice or write down
number | n A word or sign that tells how many
pants | n Underwear for the lower body | n In America, trousers
party | n A gathering to have fun or celebrate | n A group with the same political ideas
path | n A narrow way for walking along
pavement | n A path for people at the side of a road
peacock | n A large male bird with a colourful tail that spreads like a fan
pipe | n A tube that carries water or gas | n A tube-shaped musical instrument
pirate | n A sailor who attacks and robs ships
place | n A particular spot, area or building | v To put something somewhere
plant | n A living thing that grows in soil and has leaves and roots | v To put something in the ground to grow
plate | n A flat dish for food
plum | n A soft, juicy fruit with a stone
point | n A sharp end | v To show where something is with your finger | n A unit of scoring
pony | n A small horse
post | n Letters and parcels that are sent | n An upright pole | v To send a letter or parcel
pound | n The main unit of money in the United Kingdom | n A weight of about 454 grams | v To hit hard again and again
present | n A gift | adj Here, or happening now | v To give or show
printer | n A machine that prints on paper | n A person whose job is printing
punctuation | n Marks such as commas and full stops that make writing clear
pyramid | n A solid shape with triangular sides that meet at a point | n A huge ancient tomb of that shape
queen | n A woman who rules a country, or a king's wife | n The bee or ant that lays the eggs
race | n A contest to see who is fastest | v To move very fast
radiator | n A metal device that gives out heat
ring | n A circle, or a band worn on a finger | v To make the sound of a bell, or to telephone
rubber | n A strong, stretchy material | n Something for rubbing out pencil marks
ruler | n A straight strip for measuring and drawing lines | n A person who rules a country
runway | n A strip of ground where planes take off and land
salt | n White grains used to flavour food, also found in sea water
screw | n A metal pin with a spiral groove for fixing things together | v To fasten by turning
seal | n A sea animal with flippers | v To close tightly
seed | n The small part of a plant from which a new one can grow
shell | n The hard covering of an egg, a nut or an animal such as a snail
siren | n A device that makes a loud warning sound
skirt | n A piece of clothing that hangs from the waist
slug | n A small, slimy animal like a snail without a shell
soil | n The earth that plants grow in
sound | n Something that you hear | v To make a noise, or to seem
spade | n A tool for digging | n A suit of playing cards with a black, pointed sign
sphere | n A perfectly round, solid shape like a ball
spore | n A tiny cell from which a fern, moss or fungus can grow
spy | n A person who secretly gathers information | v To watch secretly
stamp | n A small piece of paper stuck on a letter to pay for posting | v To bring your foot down hard
stem | n The stalk of a plant
step | n One movement of the foot in walking | n One stair | n One stage in doing something
sum | n The total when numbers are added | n An amount of money
sweet | adj Tasting of sugar | n A small piece of sugary food | adj Kind or charming
table | n A piece of furniture with a flat top and legs | n Facts or numbers set out in rows and columns
tablet | n A small, flat computer | n A small, solid piece of medicine | n A flat stone with writing on it
tap | v To hit lightly | n A device for turning water on and off
thing | n An object, or anything that is not named
time | n What is measured in minutes, hours, days and years | n An occasion
torch | n A small electric light that you carry | n A stick with a flame at one end
treasure | n Gold, jewels or other precious things
turtle | n A reptile with a hard shell that lives in water
water | n The clear liquid in rain, rivers and seas | v To pour water on a plant
wizard | n In stories, a man with magic powers
world | n The earth and everything on it
yard | n An area of ground next to a building | n A length of three feet, about 91 centimetres
zero | n The number 0; nothing
zombie | n In stories, a dead body that has been made to move again
`;
