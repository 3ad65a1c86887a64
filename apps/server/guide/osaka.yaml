name: Osaka
aliases: [Ōsaka]
country: JP
center: [34.6937, 135.5023]
timeZone: Asia/Tokyo
currency: JPY
airports: [KIX, ITM]
getAround: transit
base: { name: Namba, at: [34.667, 135.501] }
costs: { lunch: 1200, dinner: 3300, transitRide: 240, taxiKm: 450, room: 18000 }
meals: { lunch: "12:00", dinner: "19:00" }
sights:
  - { name: Osaka Castle, wiki: Osaka Castle, at: [34.6873, 135.5259], area: Osaka Castle, kind: castle, minutes: 120, hours: "09:00-17:00", fee: 1200, indoor: false, kids: true, best: morning, note: "Huge moats and walls around a 1931 keep that tells Hideyoshi's story." }
  - { name: Dotonbori, wiki: Dōtonbori, at: [34.6687, 135.5013], area: Namba, kind: street, minutes: 75, fee: 0, indoor: false, kids: true, best: evening, note: "The Glico runner and giant moving signs above a canal lined with snack stands." }
  - { name: Universal Studios Japan, wiki: Universal Studios Japan, at: [34.6654, 135.4323], area: Osaka Bay, kind: amusement, minutes: 480, hours: "09:00-19:00", indoor: false, kids: true, note: "Nintendo and Harry Potter lands; get a timed area ticket in the app on arrival." }
  - { name: Osaka Aquarium Kaiyukan, wiki: Osaka Aquarium Kaiyukan, at: [34.6545, 135.429], area: Osaka Bay, kind: aquarium, minutes: 140, hours: "10:00-20:00", indoor: true, kids: true, note: "A ramp spirals down around a tank of whale sharks; book a time slot." }
  - { name: Umeda Sky Building, wiki: Umeda Sky Building, at: [34.7053, 135.4897], area: Umeda, kind: viewpoint, minutes: 70, hours: "09:30-22:30", fee: 2000, indoor: false, kids: true, best: sunset, note: "Escalators cross mid-air to an open ring on top of two towers." }
  - { name: Kuromon Market, wiki: Kuromon Ichiba Market, at: [34.6653, 135.5069], area: Namba, kind: market, minutes: 55, hours: "09:00-17:00", fee: 0, indoor: true, kids: false, note: "Grilled scallops, tuna and fruit in a covered arcade; check prices first." }
  - { name: Shinsekai, wiki: Shinsekai, at: [34.6522, 135.5062], area: Tennoji, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, best: evening, note: "Skewer restaurants, shooting galleries and lucky Billiken statues." }
  - { name: Shitenno-ji, wiki: Shitennō-ji, at: [34.6539, 135.5164], area: Tennoji, kind: worship, minutes: 60, hours: "08:30-16:00", fee: 500, indoor: false, kids: false, note: "A temple founded in 593 and rebuilt on its first plan; you can climb the pagoda." }
  - { name: Sumiyoshi Taisha, wiki: Sumiyoshi-taisha, at: [34.6124, 135.493], area: Sumiyoshi, kind: worship, minutes: 60, hours: "06:30-17:00", fee: 0, indoor: false, kids: true, note: "A steep drum bridge and thatched shrines; come by the Hankai tram." }
  - { name: Shinsaibashi-suji, wiki: Shinsaibashi, at: [34.6725, 135.5014], area: Shinsaibashi, kind: street, minutes: 60, hours: "11:00-20:00", fee: 0, indoor: true, kids: false, note: "A 600 m shopping arcade that ends at the Dotonbori bridge." }
  - { name: Abeno Harukas, wiki: Abeno Harukas, at: [34.646, 135.5134], area: Tennoji, kind: viewpoint, minutes: 60, hours: "09:00-22:00", indoor: true, kids: true, best: sunset, note: "Glass corridors at 300 m, with views as far as Kobe and Kyoto." }
  - { name: Hozen-ji, at: [34.6679, 135.5026], area: Namba, kind: worship, minutes: 20, fee: 0, indoor: false, kids: false, note: "Splash water on the moss-covered statue, then walk the stone lane beside it." }
  - { name: Namba Yasaka Shrine, wiki: Namba Yasaka Shrine, at: [34.6615, 135.4967], area: Namba, kind: worship, minutes: 20, hours: "06:30-17:00", fee: 0, indoor: false, kids: true, note: "A stage built as a 12 m lion's head, said to swallow bad luck." }
  - { name: Tsutenkaku, wiki: Tsūtenkaku, at: [34.6525, 135.5063], area: Tennoji, kind: viewpoint, minutes: 55, hours: "10:00-20:00", indoor: true, kids: true, note: "Shinsekai's 1956 tower, with a tube slide that costs extra." }
  - { name: Museum of Housing and Living, at: [34.7104, 135.5113], area: Tenma, kind: museum, minutes: 70, hours: "10:00-17:00", closed: [tue], fee: 600, indoor: true, kids: true, note: "Walk through a full-size 1830s street as day turns to night." }
  - { name: Osaka Museum of History, wiki: Osaka Museum of History, at: [34.6826, 135.5208], area: Osaka Castle, kind: museum, minutes: 85, hours: "09:30-17:00", closed: [tue], fee: 600, indoor: true, kids: true, note: "Work down from the ancient palace floor, with castle views on the stairs." }
  - { name: Nakanoshima Park, wiki: Nakanoshima Park, at: [34.6925, 135.5085], area: Nakanoshima, kind: park, minutes: 45, fee: 0, indoor: false, kids: true, note: "A river island with rose beds and the red-brick public hall of 1918." }
  - { name: Minoo Park, wiki: Meiji no Mori Minō Quasi-National Park, at: [34.847, 135.472], area: Minoo, kind: nature, minutes: 150, fee: 0, indoor: false, kids: true, note: "A paved gorge walk of about 3 km from Minoo station to a 33 m waterfall." }
  - { name: Expo '70 Commemorative Park, wiki: Expo Commemoration Park, at: [34.8101, 135.5275], area: Expo Park, kind: park, minutes: 120, hours: "09:30-17:00", closed: [wed], indoor: false, kids: true, note: "Taro Okamoto's Tower of the Sun and a Japanese garden; book to go inside the tower." }
  - { name: Amerikamura, wiki: Amerikamura, at: [34.672, 135.498], area: Shinsaibashi, kind: neighbourhood, minutes: 50, hours: "11:00-20:00", fee: 0, indoor: false, kids: false, note: "Vintage clothes, records and street art around Triangle Park." }
  - { name: Den Den Town, wiki: Nipponbashi, at: [34.6595, 135.506], area: Namba, kind: neighbourhood, minutes: 70, hours: "11:00-19:00", fee: 0, indoor: false, kids: true, note: "Model kits, trading cards and retro game shops." }
  - { name: Nakanoshima Museum of Art, wiki: "Nakanoshima Museum of Art, Osaka", at: [34.6925, 135.4913], area: Nakanoshima, kind: gallery, minutes: 85, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "Changing modern art and design shows in a black cube." }
  - { name: Tenjinbashisuji, at: [34.704, 135.5115], area: Tenma, kind: street, minutes: 60, hours: "10:00-19:00", fee: 0, indoor: true, kids: false, note: "A 2.6 km everyday arcade of croquette stands, tea shops and cheap sushi." }
  - { name: Osaka Tenmangu, wiki: Osaka Tenmangū, at: [34.6961, 135.5127], area: Tenma, kind: worship, minutes: 25, hours: "09:00-17:00", fee: 0, indoor: false, kids: false, note: "The shrine to the god of learning, where July's Tenjin festival begins." }
  - { name: teamLab Botanical Garden, at: [34.6115, 135.5205], area: Sumiyoshi, kind: garden, minutes: 80, hours: "19:30-21:30", indoor: false, kids: true, best: evening, note: "Light installations among Nagai's trees and lake; start times follow sunset." }
  - { name: Cup Noodles Museum, wiki: CupNoodles Museum Osaka Ikeda, at: [34.818, 135.4267], area: Ikeda, kind: museum, minutes: 75, hours: "09:30-16:30", closed: [tue], fee: 0, indoor: true, kids: true, note: "See the shed where instant ramen began, and pay to fill a cup of your own." }
  - { name: Museum of Oriental Ceramics, wiki: "Museum of Oriental Ceramics, Osaka", at: [34.6935, 135.5055], area: Nakanoshima, kind: museum, minutes: 70, hours: "09:30-17:00", closed: [mon], indoor: true, kids: false, note: "Chinese and Korean celadon, some of it shown in natural light." }
  - { name: National Museum of Ethnology, wiki: National Museum of Ethnology (Japan), at: [34.8128, 135.5297], area: Expo Park, kind: museum, minutes: 140, hours: "10:00-17:00", closed: [wed], indoor: true, kids: true, note: "Masks, boats and instruments on a route that circles the world." }
  - { name: Nakazakicho, at: [34.7075, 135.504], area: Umeda, kind: neighbourhood, minutes: 55, hours: "11:00-18:00", fee: 0, indoor: false, kids: false, note: "Pre-war lanes whose houses now hold tiny cafés and second-hand shops." }
  - { name: Doguyasuji, at: [34.664, 135.5035], area: Namba, kind: street, minutes: 30, hours: "10:00-18:00", fee: 0, indoor: true, kids: false, note: "An arcade of knives, takoyaki pans and wax food samples." }
  - { name: Tsuruhashi and Korea Town, wiki: Ikuno Korea Town, at: [34.661, 135.536], area: Tsuruhashi, kind: neighbourhood, minutes: 80, hours: "10:00-17:00", fee: 0, indoor: false, kids: false, note: "Kimchi stalls in the station's dim arcades and along Miyuki-dori." }
  - { name: Tempozan Ferris Wheel, wiki: Tempozan Ferris Wheel, at: [34.6562, 135.431], area: Osaka Bay, kind: viewpoint, minutes: 30, hours: "10:00-21:00", indoor: false, kids: true, note: "Fifteen minutes above the port; some cabins have clear floors." }
  - { name: National Museum of Art, wiki: "National Museum of Art, Osaka", at: [34.6917, 135.492], area: Nakanoshima, kind: gallery, minutes: 70, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "Post-war art in underground galleries; it shuts between exhibitions." }
  - { name: Keitakuen Garden, at: [34.6497, 135.5115], area: Tennoji, kind: garden, minutes: 35, hours: "09:30-17:00", closed: [mon], indoor: false, kids: false, note: "The Sumitomo family's pond garden, with Abeno Harukas reflected in it." }
  - { name: Osaka Science Museum, wiki: Osaka Science Museum, at: [34.6912, 135.4915], area: Nakanoshima, kind: museum, minutes: 100, hours: "09:30-17:00", closed: [mon], fee: 400, indoor: true, kids: true, note: "Hands-on physics and a large planetarium with shows in Japanese." }
  - { name: Ohatsu Tenjin, at: [34.6993, 135.5008], area: Umeda, kind: worship, minutes: 20, hours: "06:00-23:00", fee: 0, indoor: false, kids: false, note: "A lovers' shrine hidden among bars, the setting of a famous puppet play." }
  - { name: Umekita Park, at: [34.7035, 135.4925], area: Umeda, kind: park, minutes: 35, fee: 0, indoor: false, kids: true, note: "Lawns and a paddling fountain on the old freight yard by Osaka Station." }
  - { name: Kids Plaza Osaka, at: [34.7043, 135.51], area: Tenma, kind: museum, minutes: 130, hours: "09:30-17:00", closed: [mon], indoor: true, kids: true, note: "A children's museum built around a Hundertwasser climbing town." }
  - { name: Daisen Kofun, wiki: Daisenryō Kofun, at: [34.56, 135.4865], area: Sakai, kind: ruins, minutes: 70, fee: 0, indoor: false, kids: false, note: "Japan's largest keyhole tomb, seen across its moat; start at the visitor centre." }
  - { name: Isshin-ji, wiki: Isshin-ji, at: [34.6533, 135.511], area: Tennoji, kind: worship, minutes: 25, hours: "09:00-16:00", fee: 0, indoor: false, kids: false, note: "A modern steel gate leads to Buddhas moulded from worshippers' ashes." }
  - { name: Tennoji Zoo, wiki: Tennōji Zoo, at: [34.651, 135.5085], area: Tennoji, kind: zoo, minutes: 110, hours: "09:30-17:00", closed: [mon], indoor: false, kids: true, note: "A city zoo from 1915 with a savanna enclosure under the skyline." }
  - { name: Kamigata Ukiyo-e Museum, at: [34.668, 135.5022], area: Namba, kind: gallery, minutes: 35, hours: "11:00-18:00", closed: [mon], indoor: true, kids: false, note: "Four small floors of Osaka's kabuki actor prints." }
foodAreas:
  - { name: Dotonbori, at: [34.6687, 135.5025], note: "Takoyaki, okonomiyaki and crab." }
  - { name: Ura-Namba, at: [34.665, 135.5045], only: dinner, note: "Standing bars and small izakaya behind the station." }
  - { name: Shinsekai, at: [34.6515, 135.506], note: "Fried kushikatsu skewers; never dip twice in shared sauce." }
  - { name: Umeda, at: [34.703, 135.499], note: "Counters under the tracks and department store food halls." }
  - { name: Tenma, at: [34.706, 135.5125], note: "Cheap sushi and lantern-lit drinking alleys." }
  - { name: Tsuruhashi, at: [34.6655, 135.53], note: "Korean barbecue beside the station." }
  - { name: Fukushima, at: [34.6965, 135.4865], note: "Ramen and small bars across the river from the museums." }
  - { name: Tempozan, at: [34.6558, 135.4305], note: "Osaka standards in a mock 1960s food alley." }
  - { name: Tenmabashi, at: [34.689, 135.5165], note: "Udon, curry and set lunches west of the castle." }
  - { name: Expocity, at: [34.8055, 135.5345], note: "Mall restaurants by the monorail station." }
dayTrips:
  - { name: Nara, wiki: Nara Park, at: [34.685, 135.843], mode: rail, travelMinutes: 45, minutes: 330, fare: 1360, fee: 800, closed: [], note: "The Great Buddha of Todai-ji, lantern-lined Kasuga and tame deer." }
  - { name: Kyoto, wiki: Kyoto, at: [35.0037, 135.775], mode: rail, travelMinutes: 50, minutes: 420, fare: 980, fee: 500, closed: [], note: "Fushimi Inari, Kiyomizu-dera and Gion all lie along the Keihan line." }
  - { name: Himeji Castle, wiki: Himeji Castle, at: [34.8394, 134.6939], mode: rail, travelMinutes: 80, minutes: 240, fare: 2960, fee: 2500, closed: [], note: "An original white keep from 1609, with Koko-en's gardens next door." }
  - { name: Kobe, wiki: Kobe, at: [34.695, 135.19], mode: rail, travelMinutes: 40, minutes: 330, fare: 840, fee: 0, closed: [], note: "Merchants' houses in Kitano, Nada's sake breweries and the harbour." }
  - { name: Koyasan, wiki: Mount Kōya, at: [34.213, 135.586], mode: rail, travelMinutes: 130, minutes: 300, fare: 4000, closed: [], note: "Shingon temples and the cedar-shaded Okunoin cemetery." }
tips:
  - "Stand on the right on escalators, the opposite of Tokyo."
  - "ICOCA and Suica cards work on the metro, JR and the private railways."
  - "The Midosuji line links Shin-Osaka, Umeda, Namba and Tennoji."
  - "Bullet trains use Shin-Osaka, which is one stop from Osaka Station."
  - "From Kansai Airport take the Nankai line for Namba and JR for Tennoji or Umeda."
  - "The Osaka Amazing Pass covers the metro and many towers and cruises, but not Kaiyukan or Universal."
  - "Buy Universal Studios tickets ahead, and arrive early because gates often open before the posted time."
  - "Buy the castle ticket online to skip the queue at the keep."
  - "Smoking is banned on all city streets outside marked areas."
  - "Carry cash for takoyaki stands and standing bars, and do not tip."
