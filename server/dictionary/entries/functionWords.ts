/** The small words of grammar, which WordNet lacks or takes for abbreviations ("at" as astatine). */
export const functionWords = `
a | det One; used before a thing that has not been named yet
an | det One; used instead of "a" before a vowel sound
the | det Used before a particular person or thing
this | det The one that is here or near
that | det The one that is over there or was just named | conj Used to join on what someone says, thinks or knows
these | det The ones that are here or near
those | det The ones that are over there or were just named
all | det Every one, or the whole of something
another | det One more, or a different one
any | det One or some, no matter which
both | det The two together
each | det Every one, taken one at a time
either | det One or the other of two | adv Also; used after "not"
neither | det Not one and not the other
enough | det As much or as many as is needed
every | det Each one, with none left out
few | det Not many
less | det A smaller amount
least | det The smallest amount
many | det A large number of
more | det A larger number or amount
most | det Nearly all, or the largest amount
much | det A large amount of | adv By a lot
no | interj Used to refuse or to disagree | det Not any
other | adj Different, or the second of two
others | pron Different people or things; the rest
several | det More than two, but not many
some | det A few, or an amount of
such | det Of that kind, or so great
i | pron The person who is speaking or writing
me | pron The person who is speaking, when something is done to or for them
my | det Belonging to me
mine | pron The one that belongs to me | n A place where coal, gold or other minerals are dug out
myself | pron Me and nobody else
you | pron The person or people being spoken to
your | det Belonging to you
yours | pron The one that belongs to you
yourself, yourselves | pron You and nobody else
he | pron The boy, man or male animal being talked about
him | pron That boy or man, when something is done to or for him
his | det Belonging to him
himself | pron Him and nobody else
she | pron The girl, woman or female animal being talked about
her | pron That girl or woman, when something is done to or for her | det Belonging to that girl or woman
hers | pron The one that belongs to her
herself | pron Her and nobody else
it | pron The thing or animal being talked about
its | det Belonging to it
itself | pron That same thing and nothing else
we | pron I and one or more other people
us | pron Me and one or more other people
our | det Belonging to us
ours | pron The one that belongs to us
ourselves | pron Us and nobody else
they | pron The people or things being talked about
them | pron Those people or things, when something is done to or for them
their | det Belonging to them
theirs | pron The one that belongs to them
themselves, themself | pron Them and nobody else
oneself | pron A person's own self
thou, thee, ye | pron An old word for "you"
thy, thine | det An old word for "your" or "yours"
anybody, anyone | pron Any person
anything | pron Any thing, no matter what
everybody, everyone | pron Every person
everything | pron All things
nobody, no one | pron Not any person
none | pron Not one, or not any
nothing | pron Not anything
somebody, someone | pron A person who is not named or not known
something | pron A thing that is not named or not known
each other, one another | pron Used when each one does the same to the other
who | pron Which person or people
whom | pron Which person, when something is done to or for them
whose | det Belonging to which person
what | pron Used to ask about something
which | pron Used to ask for one out of a group
when | adv At what time | conj At the time that
where | adv In, at or to what place
why | adv For what reason
how | adv In what way, or by what amount
whoever, whomever, whosoever | pron Any person who
whatever, whatsoever | pron Anything at all; no matter what
whichever | pron Any one out of a group; no matter which
whenever | conj At any time, or every time that
wherever | conj In or to any place
however | adv But; in spite of that | adv In whatever way
whereby | adv By which
wherein | adv In which
whereupon | conj Just after which
be | v To exist, or to have a certain place, name or quality
am | v The form of "be" that goes with "I"
is | v The form of "be" that goes with "he", "she" or "it"
are | v The form of "be" that goes with "you", "we" or "they"
was | v The past form of "am" and "is"
were | v The past form of "are"
been | v The form of "be" used after "have" or "has"
being | v The form of "be" for something that is going on | n A living creature
have | v To own or hold something | v Used with another verb to show that something has happened
has | v The form of "have" that goes with "he", "she" or "it"; owns or holds
had | v The past form of "have"; owned or held
do | v To carry out an action or a job | v Used to ask a question, or with "not"
does | v The form of "do" that goes with "he", "she" or "it"
did | v The past form of "do"
done | adj Finished | v The form of "do" used after "have" or "has"
can | modal To be able to, or to be allowed to | n A metal container for food or drink
cannot | modal To be unable to, or not allowed to
could | modal Was able to, or might be able to
may | modal To be allowed to | modal Used to say that something is possible
might | modal Used to say that something is possible | n Great strength or power
must | modal To have to
ought | modal Used to say what is the right thing to do
shall | modal Used to say what is going to happen, or to make an offer
should | modal Used to say what is right or expected
will | modal Used to say what is going to happen | n The power to decide and to keep trying
would | modal Used to say what might happen, or to ask politely
about | prep To do with; on the subject of | adv Nearly; not exactly
above | prep Higher than
across | prep From one side to the other
after | prep Later than, or following behind
against | prep Touching or leaning on | prep On the opposite side in a game or an argument
along | prep From one end towards the other
alongside | prep Next to
amid, amidst | prep In the middle of
among, amongst | prep In the middle of a group
around | prep On all sides of | adv About; not exactly
as | conj In the same way, or at the same time | conj Because
at | prep Used to say where or when something is
atop | prep On top of
before | prep Earlier than, or in front of
behind | prep At the back of
below | prep Lower than
beneath, underneath | prep Under
beside | prep Next to
besides | prep As well as
between | prep In the space or time that separates two things
beyond | prep On the far side of
by | prep Next to | prep Used to say who did something, or how
concerning, regarding | prep About; to do with
despite | prep Even though something is so
down | adv To or in a lower place | n The soft feathers of a bird
during | prep While something is going on
except | prep Apart from; leaving out
for | prep Meant to be given to or used by | prep Used to say why, how long or how far
from | prep Used to say where something starts
in | prep Inside a place, a thing or a time
inside | prep Within something | n The inner part
into | prep To the inside of
like | v To enjoy something or be fond of someone | prep Similar to
minus | prep Take away | adj Below zero
near | prep Close to; not far from
of | prep Belonging to, part of or made from
off | adv Away from a place | adj Not switched on
on | prep Touching the top or surface of | adj Working; not switched off
onto | prep To a place on
opposite | adj Completely different | prep Facing, on the other side
out | adv Away from the inside; not at home
outside | adv Not inside; in the open air | n The outer part
over | prep Above or across | prep More than | adj Finished
past | prep Up to and beyond | n The time before now
per | prep For each
plus | prep Added to
since | prep From that time until now | conj Because
than | conj Used to compare one thing with another
through | prep In at one side and out at the other
throughout | prep In every part of, or the whole time
till | prep Up to the time of | n A drawer or machine for money in a shop
to, unto | prep In the direction of; as far as | prep Used before a verb, as in "to run"
toward, towards | prep In the direction of
under | prep Below | prep Less than
unlike | prep Different from
until | prep Up to the time of
up | adv To or in a higher place
upon | prep On
versus | prep Against
via | prep By way of
with | prep Together; in the company of | prep Using or having
within | prep Inside; not beyond
without | prep Not having or not using
and | conj Used to join words or ideas together
albeit | conj Although
although | conj Even though; in spite of the fact that
though | conj In spite of the fact that | adv However
because | conj For the reason that
but | conj Used to join on something different or surprising | prep Except
if | conj Supposing that; only when
lest | conj In case; so that something does not happen
nor | conj And not
or | conj Used to show a choice
so | conj For that reason | adv Very, or to that amount
unless | conj Except if
whereas | conj But on the other hand
whether | conj Used when there is a choice or a doubt; if
while, whilst | conj During the time that | n A length of time
yet | adv Up to now | conj But
again | adv One more time
also | adv As well
else | adv Other, or as well
ever | adv At any time
here | adv In or to this place
there | adv In or to that place | pron Used with "is" or "are" to say that something exists
just | adv Only, or exactly | adv A moment ago | adj Fair and right
not | adv Used to give the opposite meaning, or to say no
now | adv At this time
o'clock | adv Used after a number to tell the hour
only | adv No more than | adj Being the single one of its kind
then | adv At that time | adv After that; next
therefore | adv For that reason
too | adv As well | adv More than is wanted
very | adv Extremely; a great deal
yes | interj Used to agree, or to say that something is true
please | interj A polite word used when asking for something | v To make someone happy
hello, hi, hey | interj A word used to greet someone
goodbye, bye | interj A word said when someone leaves
oh, ah | interj A sound that shows surprise or another feeling
ok, okay | adj All right
oops | interj A sound made after a small mistake
ouch, ow | interj A cry of sudden pain
wow | interj A cry of wonder or surprise
`;
