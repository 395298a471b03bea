botanical: Allium porrum
family: Amaryllidaceae
group: vegetable
life: annual
part: leaf
sun: full
frost: hardy
waterEveryDays: 4
harvest:
  days: 120
  from: transplanting
soilPh: [6, 7]
spacingCm: 15
depthCm: 1
weeks:
  startIndoors: [-10, -6]
  plantOut: [0, 8]
problems: [rust, leaf-miners, thrips, onion-white-rot]
text:
  en:
    name: Leek
    synonyms: []
    care: Draw earth up the shanks little by little for a longer white part. Hardy kinds stand all winter, to be dug as the kitchen needs them.
    sowing: Drop pencil-thick seedlings into deep dibbed holes and fill these with water only.
    soil: Deep and rich, with more compost than onions get.
    toxic: Trimmings fed in bulk can cause anaemia in cattle and horses.
  es:
    name: Puerro
    synonyms: [Poro, Ajoporro]
    care: Aporca poco a poco para alargar la parte blanca. Los rústicos aguantan todo el invierno y se sacan según haga falta.
    sowing: Deja caer plantones gruesos como un lápiz en hoyos hondos y llénalos solo de agua.
    soil: Profundo y rico, con más compost que para la cebolla.
    toxic: Los restos dados en abundancia pueden causar anemia en vacas y caballos.
  fr:
    name: Poireau
    synonyms: []
    care: Buttez peu à peu pour allonger le blanc. Les variétés rustiques passent l'hiver en place et s'arrachent au fil des besoins.
    sowing: Glissez des plants gros comme un crayon dans des trous profonds, que vous remplissez seulement d'eau.
    soil: Profond et riche, avec plus de compost que pour l'oignon.
    toxic: Ses déchets donnés en masse peuvent anémier bovins et chevaux.
  de:
    name: Lauch
    synonyms: [Porree]
    care: Nach und nach anhäufeln, damit der weiße Schaft länger wird. Wintersorten bleiben im Beet und werden nach Bedarf gestochen.
    sowing: Bleistiftdicke Jungpflanzen in tiefe Löcher stellen und nur einschlämmen.
    soil: Tiefgründig und nährstoffreich, mit mehr Kompost als für Zwiebeln.
    toxic: Putzreste in großer Menge können bei Rindern und Pferden Blutarmut auslösen.
  pt:
    name: Alho-poró
    synonyms: [Alho-francês, Alho-porro]
    care: Amontoe terra aos poucos para alongar a parte branca. Os tipos rústicos passam o inverno no canteiro e são colhidos conforme a necessidade.
    sowing: Solte mudas da grossura de um lápis em furos fundos e encha-os só com água.
    soil: Profundo e rico, com mais composto que o da cebola.
    toxic: Restos dados em grande volume podem causar anemia em bovinos e cavalos.
  it:
    name: Porro
    synonyms: []
    care: Rincalza poco alla volta per allungare la parte bianca. Le varietà rustiche restano in campo tutto l'inverno e si cavano al bisogno.
    sowing: Cala piantine grosse come una matita in fori profondi e riempili solo d'acqua.
    soil: Profondo e ricco, con più compost che per le cipolle.
    toxic: Gli scarti dati in abbondanza possono causare anemia in bovini e cavalli.
  tr:
    name: Pırasa
    synonyms: []
    care: Beyaz kısım uzasın diye azar azar boğaz doldurun. Dayanıklı çeşitler kışı tarlada geçirir, gerektikçe sökülür.
    sowing: Kalem kalınlığındaki fideleri derin deliklere bırakın ve delikleri yalnızca suyla doldurun.
    soil: Derin ve zengin, soğana göre daha çok kompostlu toprak.
    toxic: Artıkları bolca yedirilirse sığır ve atlarda kansızlık yapabilir.
  ar:
    name: كراث
    synonyms: [براصيا, كرات أبو شوشة]
    care: يُردم التراب حول السيقان تدريجيًا ليطول الجزء الأبيض. تبقى الأصناف المتحملة في الأرض طوال الشتاء وتُقلع عند الحاجة.
    sowing: توضع شتلات بسمك القلم في حفر عميقة وتُملأ بالماء فقط.
    soil: تربة عميقة غنية، بسماد عضوي أكثر مما يُعطى للبصل.
    toxic: مخلفاته بكميات كبيرة قد تسبب فقر الدم للأبقار والخيول.
