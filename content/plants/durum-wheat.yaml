botanical: Triticum durum
family: Poaceae
group: grain
life: annual
part: fruit
sun: full
frost: halfHardy
harvest: { days: 135, from: sowing }
soilPh: [6.0, 7.5]
depthCm: 4
weeks:
  sow: [-7, -3]
autumnWeeks: [-3, 3]
problems: [fusarium-head-blight, rust, leaf-spot, stink-bugs]
text:
  en:
    name: Durum wheat
    synonyms: [Pasta wheat, Macaroni wheat]
    care: A late feed at the flag leaf raises protein and keeps the kernels glassy. Harvest as soon as it is ripe, since rain on the ears spoils semolina quality.
    sowing: Drill in autumn where winters are mild, otherwise in early spring, and rather thickly because it tillers little.
    soil: Deep clay that stores winter rain; avoid following maize, which carries head blight.
    toxic: Ruminants that break into the stored grain can die of acidosis, and horses may founder.
  es:
    name: Trigo duro
    synonyms: [Trigo candeal, Trigo cristalino]
    care: Un abonado tardío en hoja bandera sube la proteína y mantiene vítreo el grano. Cosecha en cuanto madure, porque la lluvia sobre la espiga estropea la sémola.
    sowing: Siembra en otoño si el invierno es suave, o al empezar la primavera, y algo espeso porque ahíja poco.
    soil: Arcilla profunda que guarde la lluvia; nunca tras maíz, que deja fusariosis.
    toxic: Los rumiantes que entran al granero pueden morir de acidosis, y los caballos sufrir infosura.
  fr:
    name: Blé dur
    synonyms: [Blé à semoule]
    care: Un apport tardif à la dernière feuille élève les protéines et évite le mitadinage. Récoltez dès la maturité, car la pluie sur les épis gâte la qualité semoulière.
    sowing: Semez en automne sous climat doux, sinon en sortie d'hiver, et assez dru car il talle peu.
    soil: Argile profonde qui stocke les pluies ; évitez le précédent maïs, porteur de fusariose.
    toxic: Les ruminants qui accèdent au grain stocké peuvent mourir d'acidose, et les chevaux devenir fourbus.
  de:
    name: Hartweizen
    synonyms: [Durum, Durumweizen]
    care: Eine Spätgabe zum Fahnenblatt hebt den Eiweißgehalt und hält die Körner glasig. Sofort bei Reife ernten, denn Regen auf den Ähren mindert die Grießqualität.
    sowing: In wintermilden Lagen im Herbst drillen, sonst im zeitigen Frühjahr, und eher dicht, da er wenig bestockt.
    soil: Tiefgründiger Ton, der Winterregen speichert; nicht nach Mais, der Ährenfusarium überträgt.
    toxic: Wiederkäuer, die ans Kornlager gelangen, können an Azidose verenden, Pferde an Rehe erkranken.
  pt:
    name: Trigo-duro
    synonyms: [Trigo durum, Trigo-rijo]
    care: Uma adubação tardia na folha bandeira eleva a proteína e mantém o grão vítreo. Colha assim que amadurecer, pois chuva na espiga estraga a qualidade da sêmola.
    sowing: Semeie no outono onde o inverno é ameno, ou no início da primavera, e mais denso porque perfilha pouco.
    soil: Argila profunda que guarde a chuva; evite suceder ao milho, que deixa giberela.
    toxic: Ruminantes que invadem o depósito de grão podem morrer de acidose, e cavalos podem ter aguamento.
  it:
    name: Grano duro
    synonyms: [Frumento duro]
    care: Una concimazione tardiva alla foglia a bandiera alza le proteine ed evita la bianconatura. Trebbiare appena maturo, perché la pioggia sulle spighe rovina la qualità della semola.
    sowing: Seminare in autunno dove l'inverno è mite, altrimenti a fine inverno, e piuttosto fitto perché accestisce poco.
    soil: Argilla profonda che trattenga le piogge; mai dopo il mais, che lascia fusariosi.
    toxic: I ruminanti che entrano nel granaio possono morire di acidosi, e i cavalli andare in laminite.
  tr:
    name: Makarnalık buğday
    synonyms: [Durum buğdayı, Sert buğday]
    care: Bayrak yaprak döneminde verilen gübre proteini artırır, dönmeyi önler. Olgunlaşır olgunlaşmaz biçin; başağa yağan yağmur irmik kalitesini bozar.
    sowing: Kışı ılık yerde güzün, değilse erken ilkbaharda ekin; az kardeşlendiği için tohumu biraz sık atın.
    soil: Kış yağışını tutan derin kil ister; başak yanıklığı taşıyan mısırın ardına ekmeyin.
    toxic: Ambara giren geviş getirenler asidozdan ölebilir, atlar ise arpalanabilir.
  ar:
    name: قمح صلب
    synonyms: [قمح قاسٍ, قمح المكرونة, ديورم]
    care: دفعة سماد متأخرة عند ورقة العلم ترفع البروتين وتبقي الحب زجاجيًا. احصده فور نضجه، فالمطر على السنابل يفسد جودة السميد.
    sowing: ازرعه خريفًا حيث الشتاء معتدل وإلا فأول الربيع، وزد البذار قليلًا لأن تفريعه ضعيف.
    soil: طينية عميقة تختزن مطر الشتاء، وتجنب زرعه بعد الذرة الناقلة للفحة السنابل.
    toxic: المجترات التي تقتحم مخزن الحب قد تنفق بالحماض، وقد تصاب الخيل بالتهاب صفائح الحافر.
