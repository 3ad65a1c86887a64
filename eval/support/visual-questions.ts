/**
 * Model-labelled, and written before any tuning. A row is a question, the visual it calls for, and a pattern
 * for every thing that a photo or pin may rightly show (`-` where none may be shown).
 */
const table = String.raw`
where is Lisbon | map | lisbon|portugal
Where's Mount Everest? | map | everest|himalaya|nepal
which country is Machu Picchu in | map | machu picchu|peru|cusco
capital of Australia | map | australia|canberra
show me Iceland on a map | map | iceland|reykjav
um where exactly is the, uh, Sahara | map | sahara
how far is Paris from Rome | map | paris|rome
Where is the Colosseum located? | map | colosseum|rome|italy
what is Kyoto known for | map | kyoto
tell me about Cape Town | map | cape town
where is Lake Victoria | map | victoria
where is stonehenge | map | stonehenge|england|wiltshire
¿Dónde está Buenos Aires? | map | buenos aires|argentina
what countries border Mongolia | map | mongolia|china|russia
where is Timbuktu | map | timbuktu|mali
Where was Marie Curie born? | map | curie|warsaw|poland
what continent is Madagascar part of | map | madagascar|africa
location of the Grand Canyon | map | grand canyon|arizona
where is Petra | map | petra|jordan
is Istanbul worth visiting | map | istanbul
where is the Louvre | map | louvre|paris
What's the capital of Kenya? | map | kenya|nairobi
where is Paris, Texas | map | paris|texas
where is Angkor Wat | map | angkor|cambodia|siem reap
where are the Galapagos Islands | map | gal.pagos|ecuador
history of the Roman Empire | timeline | rom(e|an)
timeline of World War II | timeline | world war
Marie Curie's life | timeline | curie
who was Napoleon | timeline | napoleon
give me a short biography of Nelson Mandela | timeline | mandela
what happened during the French Revolution | timeline | french revolution|france
history of the internet | timeline | internet
how did the Cold War unfold | timeline | cold war
the story of Albert Einstein | timeline | einstein
key events of the American Civil War | timeline | civil war
rise and fall of the Ottoman Empire | timeline | ottoman
history of Japan | timeline | japan
tell me about Mahatma Gandhi | timeline | gandhi
Who was Frida Kahlo? | timeline | kahlo
chronology of the Apollo program | timeline | apollo
how has the bicycle changed over time | timeline | bicycle
a brief history of Singapore | timeline | singapore
the Beatles' career | timeline | beatles
when did the Byzantine Empire start and end and what happened in between | timeline | byzantine
life of Charles Darwin | timeline | darwin
Earth or Mars: which is bigger? | comparison | earth|mars
France vs Germany | comparison | france|germany
compare gold and silver | comparison | gold|silver
is Canada bigger than China | comparison | canada|china
difference between a virus and bacteria | comparison | virus|bacteri
Tokyo or London, which has more people? | comparison | tokyo|london
which is longer, the Nile or the Amazon River | comparison | nile|amazon
Jupiter versus Saturn | comparison | jupiter|saturn
what's the difference between an alligator and a crocodile | comparison | alligator|crocodile
tea or coffee? | comparison | tea|coffee
how does Brazil compare to Argentina | comparison | brazil|argentina
is iron heavier than aluminium | comparison | iron|alumin
Plato vs. Aristotle | comparison | plato|aristotle
capitalism compared with socialism | comparison | capitalism|socialism
which is deeper the Pacific Ocean or the Atlantic Ocean | comparison | pacific|atlantic
lion vs tiger | comparison | lion|tiger
DNA and RNA differences | comparison | dna|rna
Lisbon or Porto | comparison | lisbon|porto
how to boil an egg | steps | egg
how do I change a flat tyre | steps | t[iy]re
How can I make bread at home? | steps | bread
steps to tie a tie | steps | tie
teach me to brew green tea | steps | tea
recipe for pancakes | steps | pancake
how do you plant a tree | steps | tree
what's the best way to learn chess | steps | chess
walk me through making coffee | steps | coffee
how to sew on a button | steps | button
how should I cook rice | steps | rice
how do i jump start a car | steps | car
Mercury, the element | plain | mercury
how big is the planet Mercury | plain | mercury|planet
what is Java the programming language | plain | java \(|programming|^java$
how fast can a jaguar run | plain | jaguar
why is the sky blue | plain | sky|rayleigh
who wrote Hamlet | plain | hamlet|shakespeare
how long should I roast a turkey | plain | -
what is a black hole | plain | black hole
who is Paris Hilton | plain | hilton
how tall is the tallest mountain | plain | everest|mountain
what does photosynthesis produce | plain | photosynthesis
who painted the Mona Lisa | plain | mona lisa|leonardo
is it nice to be important | plain | -
what is reading good for | plain | -
what is the speed of light | plain | light
who was the first president of the United States | plain | washington|president|united states
what do pandas eat | plain | panda
how do vaccines work | plain | vaccin
what is china made of, the porcelain | plain | porcelain
who is Michael Jordan | plain | michael jordan
what is a hamburger | plain | hamburger
how does a mobile phone work | plain | phone
when did the Titanic sink | plain | titanic
what language is spoken in Brazil | plain | brazil|portuguese
why do we dream | plain | dream`;

export const visualQuestions = table
  .trim()
  .split('\n')
  .map((row) => {
    const [text = '', wanted = '', allowed = ''] = row.split(' | ');
    return { text, wanted, allowed: new RegExp(allowed === '-' ? '(?!)' : allowed, 'i') };
  });
