botanical: Citrullus lanatus
family: Cucurbitaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 4
harvest:
  days: 90
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 120
depthCm: 2
weeks:
  startIndoors: [-4, -2]
  plantOut: [2, 4]
  sow: [2, 6]
problems: [fusarium-wilt, anthracnose, aphids, spider-mites, blossom-end-rot]
text:
  en:
    name: Watermelon
    synonyms: []
    care: Soak deeply while the fruit swells, then ease off for the last fortnight. It will not sweeten after cutting, so wait until the nearest tendril withers and the ground spot turns yellow.
    sowing: Sow a few seeds a station in hot soil; seedless varieties need a seeded one alongside for pollen.
    soil: Deep sand or river silt that has not carried watermelons for many years.
  es:
    name: Sandía
    synonyms: [Patilla, Melón de agua]
    care: Riega a fondo mientras engorda y afloja las dos últimas semanas. No se endulza una vez cortada, así que espera a que se seque el zarcillo vecino y amarillee la mancha de apoyo.
    sowing: Siembra a golpes en tierra caliente; las variedades sin pepitas necesitan al lado otra normal que las polinice.
    soil: Arena profunda o limo de vega donde no haya habido sandías en muchos años.
  fr:
    name: Pastèque
    synonyms: [Melon d'eau]
    care: Arrosez copieusement pendant le grossissement, puis très peu les quinze derniers jours. Elle ne se sucre plus une fois coupée; attendez que la vrille voisine sèche et que la tache au sol jaunisse.
    sowing: Semez en poquets dans un sol chaud; les variétés sans pépins exigent un pied classique pour le pollen.
    soil: Sable profond ou limon de rivière, sans pastèques depuis de longues années.
  de:
    name: Wassermelone
    synonyms: []
    care: Während die Frucht schwillt, durchdringend wässern, in den letzten zwei Wochen kaum noch. Sie reift nicht nach, also warten, bis die nächste Ranke verdorrt und der Auflagefleck gelb ist.
    sowing: Horstweise in sehr warmen Boden säen; kernlose Sorten brauchen eine kernhaltige als Pollenspender daneben.
    soil: Tiefer Sand oder Schwemmboden, der viele Jahre keine Wassermelonen getragen hat.
  pt:
    name: Melancia
    synonyms: []
    care: Regue fundo enquanto o fruto cresce e alivie nas duas últimas semanas. Ela não adoça depois de cortada, então espere a gavinha vizinha secar e a barriga ficar amarela.
    sowing: Semeie em covas com a terra quente; as variedades sem sementes precisam de uma comum ao lado para polinizar.
    soil: Areia profunda ou terra de várzea drenada, sem melancia há muitos anos.
  it:
    name: Anguria
    synonyms: [Cocomero]
    care: Bagna a fondo mentre il frutto ingrossa e rallenta nelle ultime due settimane. Una volta tagliata non si addolcisce, quindi aspetta che il viticcio vicino secchi e la macchia d'appoggio ingiallisca.
    sowing: Semina a postarelle in terra calda; le varietà senza semi richiedono accanto una normale che le impollini.
    soil: Sabbia profonda o limo di fiume, senza angurie da molti anni.
  tr:
    name: Karpuz
    synonyms: []
    care: Meyve irileşirken derin sulayın, son iki hafta suyu kısın. Koparıldıktan sonra tatlanmaz; yanındaki sülüğün kurumasını ve yere değen yüzün sararmasını bekleyin.
    sowing: Isınmış toprakta her ocağa birkaç tohum atın; çekirdeksiz çeşitler yanında tozlayıcı çekirdekli çeşit ister.
    soil: Uzun yıllardır karpuz ekilmemiş derin kumlu toprak ya da ırmak mili.
  ar:
    name: بطيخ
    synonyms: [دلاع, دلاح, حبحب, رقي, جبس, جح]
    care: اروِ بغزارة أثناء تضخم الثمار ثم خفف في الأسبوعين الأخيرين. لا يحلو بعد قطفه، فانتظر جفاف المحلاق المجاور واصفرار موضع ملامسته للأرض.
    sowing: ضع بضع بذور في كل جورة والتربة حارة، والأصناف اللابذرية تحتاج صنفًا بذريًا بجوارها للتلقيح.
    soil: رمل عميق أو طمي نهري لم يُزرع بطيخًا منذ سنوات طويلة.
