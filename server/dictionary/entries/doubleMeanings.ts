/** Everyday words whose plain meaning WordNet mixes with an adult one, or words so that the screen drops it. */
export const doubleMeanings = `
ass | n A donkey
bitch | n A female dog, fox or wolf
cock | n A male chicken or other male bird
pussy | n A cat
tit | n A small songbird
prick | v To make a tiny hole with something sharp
breast | n The front of the body between the neck and the stomach | n The part of a mother's body that makes milk for a baby
pregnant | adj Having a baby growing inside the body
medicine | n Something taken to make you better when you are ill | n The science of treating illness
drug | n A medicine, or another substance that changes how the body works
pharmacy, drugstore | n A shop where medicines are prepared and sold
pharmacist | n A person trained to prepare and sell medicines
chemist | n A scientist who studies what things are made of | n A person or shop that sells medicines
prescription | n A doctor's note that says which medicine you need
dose | n The amount of medicine taken at one time
pill | n A small, solid piece of medicine to swallow
wine | n An alcoholic drink made from grapes
alcohol | n The substance in drinks such as wine and beer, which are only for adults
drunk | v The form of "drink" used after "have" or "has"
male | adj Of the group that boys, men and fathers belong to
female | adj Of the group that girls, women and mothers belong to
sex | n Whether a person or animal is male or female
gay | adj Loving people of the same gender | adj An old word for cheerful
queer | adj An old word for strange
`;
