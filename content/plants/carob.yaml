botanical: Ceratonia siliqua
family: Fabaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: halfHardy
waterEveryDays: 30
soilPh: [6.5, 8.0]
spacingCm: 900
weeks:
  plantOut: [2, 10]
autumnWeeks: [-10, -4]
problems: [fruit-worms, powdery-mildew, leaf-spot, rodents]
text:
  en:
    name: Carob
    synonyms: [Locust bean, St John's bread]
    care: Water for the first few summers, after which it lives on rain; females need a male or hermaphrodite nearby. Knock down the brown pods gently, as next year's flowers are already on the wood.
    sowing: Scald and soak the hard seed, raise it in deep pots and plant out young. Graft once established.
    soil: Rocky, limy hillsides suit it; only waterlogged clay defeats it.
  es:
    name: Algarrobo
    synonyms: [Algarroba, Garrofero, Algarrobo europeo]
    care: Riega los primeros veranos y después vivirá de la lluvia; las hembras necesitan cerca un macho o hermafrodita. Varea con suavidad las vainas pardas, porque las flores nuevas ya están en la madera.
    sowing: Escalda y remoja la dura semilla, críala en maceta honda y planta joven. Injerta cuando haya arraigado.
    soil: Le van las laderas rocosas y calizas; solo lo vence la arcilla encharcada.
  fr:
    name: Caroubier
    synonyms: [Caroube]
    care: Arrosez les premiers étés, ensuite la pluie suffit ; les femelles réclament un mâle ou un hermaphrodite voisin. Gaulez doucement les gousses brunes, car les fleurs suivantes sont déjà sur le bois.
    sowing: Ébouillantez et trempez la graine dure, élevez en pot profond et plantez jeune. Greffez une fois l'arbre installé.
    soil: Les pentes rocheuses et calcaires lui plaisent ; seule l'argile engorgée le rebute.
  de:
    name: Johannisbrotbaum
    synonyms: [Johannisbrot, Karube, Carob]
    care: In den ersten Sommern gießen, danach reicht der Regen; weibliche Bäume brauchen einen männlichen oder zwittrigen Nachbarn. Die braunen Hülsen behutsam abschlagen, denn die neuen Blüten sitzen schon am Holz.
    sowing: Die harten Samen überbrühen und einweichen, in tiefen Töpfen anziehen und jung auspflanzen. Nach dem Anwachsen veredeln.
    soil: Felsige Kalkhänge sagen ihm zu; nur an staunassem Ton scheitert er.
  pt:
    name: Alfarrobeira
    synonyms: [Alfarroba]
    care: Regue nos primeiros verões e depois ela vive da chuva; as fêmeas pedem um macho ou hermafrodita por perto. Vareje de leve as vagens castanhas, pois as novas flores já estão nos ramos.
    sowing: Escalde e deixe de molho a semente dura, crie em vaso fundo e plante cedo. Enxerte depois de estabelecida.
    soil: Encostas rochosas e calcárias lhe convêm; só a argila encharcada a derrota.
  it:
    name: Carrubo
    synonyms: [Carruba]
    care: Irriga per le prime estati, poi gli basta la pioggia; le femmine vogliono vicino un maschio o un ermafrodita. Bacchia piano i baccelli bruni, perché i nuovi fiori sono già sul legno.
    sowing: Scotta e ammolla il seme duro, allevalo in vaso profondo e trapianta giovane. Innesta ad attecchimento avvenuto.
    soil: Ama i pendii rocciosi e calcarei; lo vince solo l'argilla fradicia.
  tr:
    name: Keçiboynuzu
    synonyms: [Harnup, Harrup]
    care: İlk birkaç yaz sulayın, sonra yağmurla yetinir; dişiler yakında erkek veya erselik ağaç ister. Yeni çiçekler dalda hazır olduğundan kahverengi meyveleri nazikçe düşürün.
    sowing: Sert tohumu sıcak suda haşlayıp ıslatın, derin tüpte büyütüp gençken dikin. Yerine alışınca aşılayın.
    soil: Kayalık, kireçli yamaçları sever; yalnız su tutan kilde barınamaz.
  ar:
    name: الخروب
    synonyms: [خرنوب, سلغوة]
    care: اسقه في أصيافه الأولى ثم يكتفي بالمطر، وتحتاج الإناث إلى ذكر أو خنثى قريبة. أسقط القرون البنية برفق، فأزهار الموسم القادم ظاهرة على الخشب.
    sowing: اغمر البذور الصلبة بماء ساخن وانقعها، وربّها في أصص عميقة واغرسها صغيرة. طعّمها بعد رسوخها.
    soil: تلائمه السفوح الصخرية الكلسية، ولا يغلبه إلا الطين الغدق.
